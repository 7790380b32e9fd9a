/** The grey heading over a run of rows, with a figure at its right. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';

export function ListHeading({
  label,
  value,
}: {
  label: string;
  value?: string;
}): ReactNode {
  return (
    <View className="flex-row items-baseline gap-3 px-4 pb-1 pt-4">
      <Text
        role="heading"
        variant="footnote"
        tone="ink-faint"
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="caption" tone="ink-faint">
        {value}
      </Text>
    </View>
  );
}
