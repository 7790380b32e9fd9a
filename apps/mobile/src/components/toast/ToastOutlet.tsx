/** Draws the current toast. */
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { useCurrentToast } from './ToastHost';

/** The tallest are Text View's slider and toolbar. */
const CLEAR_OF_BARS = 112;

export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  const place =
    edge === 'top' || Keyboard.isVisible()
      ? { top: insets.top + 8 }
      : { bottom: insets.bottom + CLEAR_OF_BARS };
  return (
    <View
      role="status"
      className="absolute inset-x-4 z-10 flex-row items-center rounded-control bg-ink"
      style={[place, !toast.action && styles.untouchable]}
    >
      <Text tone="page" weight="medium" className="flex-1 px-4 py-3.5">
        {toast.message}
      </Text>
      {toast.action && (
        <Pressable
          role="button"
          onPress={toast.action.onPress}
          className="min-h-12 justify-center px-4 active:opacity-60"
        >
          <Text variant="label" weight="bold" tone="page" className="underline">
            {toast.action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
