/** A progress bar. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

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
