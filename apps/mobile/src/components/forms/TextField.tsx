/** A labelled input with its error beneath it. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { Input, type InputProps } from './Input';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The label and message around any control of a form. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="footnote" tone="ink-soft">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="ink-faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface TextFieldProps extends FieldProps, InputProps {
  /** An IconButton inside the frame's right end. */
  trailing?: ReactNode;
}

export function TextField({
  error,
  hint,
  trailing,
  className,
  ...input
}: TextFieldProps): ReactNode {
  return (
    <Field label={input.label} error={error} hint={hint}>
      <View className="justify-center">
        <Input
          className={clsx(
            'min-h-[52px] rounded-control border bg-surface pl-3.5',
            trailing ? 'pr-12' : 'pr-3.5',
            input.multiline ? 'py-3' : 'py-0',
            error
              ? 'border-danger focus:border-danger'
              : 'border-line-strong focus:border-accent',
            className,
          )}
          {...input}
        />
        {trailing ? <View className="absolute right-1">{trailing}</View> : null}
      </View>
    </Field>
  );
}
