/** A segmented control for a setting with two to five values. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../Text';
import type { ChoiceProps } from './choice';

export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T> & { label: string }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-fill p-0.5"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-[10px] border-hairline px-1 active:opacity-60',
              chosen ? 'border-line-strong bg-page' : 'border-transparent',
            )}
          >
            <Text
              variant="label"
              tone={chosen ? 'ink' : 'ink-faint'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
