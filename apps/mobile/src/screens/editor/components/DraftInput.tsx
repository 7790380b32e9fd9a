/** A field that is filled once and then left to the keyboard. Give it a new `key` to fill it again. */
import { useState, type ComponentProps, type ReactNode } from 'react';

import { Input } from '../../../components';

/** React Native writes a changed `defaultValue` into the field, which would break Japanese composition. */
export function DraftInput({
  defaultValue,
  ...input
}: ComponentProps<typeof Input>): ReactNode {
  const [first] = useState(defaultValue);
  return (
    <Input
      autoCapitalize="none"
      spellCheck={false}
      defaultValue={first}
      {...input}
    />
  );
}
