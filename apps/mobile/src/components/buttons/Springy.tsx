/** A press target that shrinks under the thumb and springs back. */
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { guarded } from '../DoubleTapGuard';

interface Props extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  /** Each of several quick taps counts. */
  repeats?: boolean;
  children: ReactNode;
}

/** `className` places it; the child draws it. */
export function Springy({
  onPress,
  repeats,
  children,
  ...rest
}: Props): ReactNode {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Pressable
      role="button"
      onPress={repeats ? () => onPress() : guarded(onPress)}
      onPressIn={() => scale.set(withTiming(0.97, { duration: 90 }))}
      onPressOut={() => scale.set(withSpring(1))}
      {...rest}
    >
      <Animated.View style={style}>{children}</Animated.View>
    </Pressable>
  );
}
