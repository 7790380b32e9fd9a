/** The sheet's scrim and panel: it slides up, and can be dragged down by its handle. */
import clsx from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n/wording';
import { SheetHandle } from './SheetHandle';

export const SLIDE_MS = 180;
const SLIDE_DISTANCE = 160;
const slide = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const fade = { ...slide, duration: SLIDE_MS / 2 };

export interface SheetPanelProps {
  stage: 'standingBy' | 'open' | 'closing';
  /** Changes when one sheet replaces another. */
  turn: number;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  stage,
  turn,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const scrim = useRef<View>(null);
  const opacity = useSharedValue(0);
  const drop = useSharedValue(SLIDE_DISTANCE);
  const faded = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const dropped = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));

  useEffect(() => {
    if (stage === 'closing') {
      drop.set(withTiming(drop.get() + SLIDE_DISTANCE, slide));
    } else if (stage === 'open') {
      opacity.set(withTiming(1, fade));
      drop.set(withTiming(0, slide));
      const timer = setTimeout(
        () => bringScreenReaderTo(scrim.current),
        SLIDE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [drop, opacity, stage, turn]);

  const hidden = stage === 'standingBy';
  return (
    <Animated.View
      role="dialog"
      aria-label={t('common.sheet')}
      aria-hidden={hidden}
      onAccessibilityEscape={onClose}
      style={[styles.whole, stage !== 'open' && styles.untouchable, faded]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={clsx('flex-1 bg-scrim', hidden && 'web:invisible')}
      >
        <Pressable
          ref={scrim}
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          className="grow"
          style={{ height: insets.top + 56 }}
        />
        <Animated.View style={[styles.panel, dropped]}>
          <View
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <SheetHandle
              open={stage === 'open'}
              drop={drop}
              onClose={onClose}
            />
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

function bringScreenReaderTo(view: View | null): void {
  if (view) {
    // Browsers lack the call.
    AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
  }
}

const styles = StyleSheet.create({
  whole: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  panel: { flexShrink: 1 },
});
