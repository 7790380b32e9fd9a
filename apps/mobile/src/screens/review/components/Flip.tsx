/** Two faces back to back, which turn over about their upright axis. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

const FLIP_MS = 260;

interface Props {
  turned: boolean;
  front: ReactNode;
  /** Not drawn until the card turns, so that a screen reader cannot give it away. */
  back: ReactNode;
}

export function Flip({ turned, front, back }: Props): ReactNode {
  const angle = useDerivedValue<number>(() =>
    withTiming(turned ? 180 : 0, { duration: FLIP_MS }),
  );
  return (
    <>
      <Face angle={angle} upAt={0} hidden={turned}>
        {front}
      </Face>
      <Face angle={angle} upAt={180} hidden={!turned}>
        {turned && back}
      </Face>
    </>
  );
}

interface FaceProps {
  angle: DerivedValue<number>;
  /** The angle at which it faces the learner. */
  upAt: number;
  hidden: boolean;
  children: ReactNode;
}

function Face({ angle, upAt, hidden, children }: FaceProps): ReactNode {
  const turning = useAnimatedStyle(() => {
    const tilt = angle.get() - upAt;
    return {
      opacity: Math.abs(tilt) < 90 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${tilt}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={hidden}
      style={[StyleSheet.absoluteFill, hidden && styles.untouchable, turning]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
