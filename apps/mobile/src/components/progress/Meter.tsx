/** A progress bar. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '../Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Meter({ label, share }: Props): ReactNode {
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  const filled = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: 450 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-fill"
    >
      <Animated.View style={filled}>
        <View className="h-2 rounded-full bg-accent" />
      </Animated.View>
    </View>
  );
}

/** A meter under its label, as tall as the button whose place it takes. */
export function LabelledMeter({ label, share }: Props): ReactNode {
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <Text variant="footnote" tone="ink-soft" aria-live="polite">
        {label}
      </Text>
      <Meter label={label} share={share} />
    </View>
  );
}
