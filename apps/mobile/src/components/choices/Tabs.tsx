/** Underlined tabs that switch between views of one screen. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../Text';
import type { ChoiceProps } from './choice';

interface Props<T> extends ChoiceProps<T> {
  /** A second line under a tab's label. */
  captionOf?: (value: T) => string;
  trailing?: ReactNode;
}

export function Tabs<T>({
  options,
  value,
  onChange,
  captionOf,
  trailing,
}: Props<T>): ReactNode {
  return (
    <View className="flex-row items-center border-b-hairline border-line px-1.5">
      <View role="tablist" className="flex-1 flex-row">
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className="shrink px-2.5 active:opacity-60"
            >
              <View
                className={clsx(
                  'min-h-12 justify-center border-b-[2.5px]',
                  selected ? 'border-ink' : 'border-transparent',
                )}
              >
                <Text
                  variant="label"
                  tone={selected ? 'ink' : 'ink-faint'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {option.label}
                </Text>
                {captionOf && (
                  <Text variant="caption" tone="ink-faint" className="pb-1">
                    {captionOf(option.value)}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}
