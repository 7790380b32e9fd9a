/** The sheet's scrim and panel: it slides up, and can be dragged down by its handle. */
import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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

interface Props {
  open: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ open, onClose, children }: Props): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(SLIDE_DISTANCE);
  const dropped = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));

  useEffect(() => {
    drop.set(withTiming(open ? 0 : drop.get() + SLIDE_DISTANCE, slide));
  }, [drop, open]);

  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          className="grow"
          style={{ height: insets.top + 56 }}
        />
        <Animated.View style={[styles.panel, dropped]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <SheetHandle drop={drop} onClose={onClose} />
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
