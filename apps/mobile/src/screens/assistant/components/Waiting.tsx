/** Shows that the AI is at work. */
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../../components';
import { usePalette } from '../../../theme/palette';

export function Waiting({ label }: { label: string }): ReactNode {
  const palette = usePalette();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={palette['ink-faint']} />
      <Text aria-live="polite" tone="ink-faint">
        {label}
      </Text>
    </View>
  );
}
