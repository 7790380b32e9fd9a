/**
 * Keeps the second tap of a double tap from repeating an action, or from pressing what the first one revealed.
 * Only the spot under the finger becomes untouchable, so a quick press anywhere else still counts.
 */
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createListeners } from '../lib/async/listeners';

const DOUBLE_TAP_MS = 300;
/** How far a finger may stray between the two taps. */
const REACH = 32;

interface Spot {
  x: number;
  y: number;
}

const changes = createListeners();
let touched: Spot | null = null;
let covered: Spot | null = null;

function cover(spot: Spot | null): void {
  covered = spot;
  changes.notify();
}

/** Covers the spot that was last touched, for a moment from now. */
export function guardDoubleTap(): void {
  cover(touched && { ...touched });
}

/** Makes a press handler that a double tap sets off only once. */
export function guarded(onPress: () => void): () => void {
  return () => {
    guardDoubleTap();
    onPress();
  };
}

/** Also takes a second tap that a busy phone received before it had drawn the cover. */
function noteTouch({ nativeEvent }: GestureResponderEvent): boolean {
  touched = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  return (
    covered !== null &&
    Math.hypot(touched.x - covered.x, touched.y - covered.y) < REACH
  );
}

/** It must fill the window. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} className="flex-1">
      {children}
      <Cover />
    </View>
  );
}

function Cover(): ReactNode {
  const spot = useSyncExternalStore(changes.subscribe, () => covered);

  useEffect(() => {
    if (spot) {
      const timer = setTimeout(() => cover(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);

  // Its size is only a limit, so that it never reaches past the window's edge.
  return (
    spot && (
      <View
        collapsable={false}
        className="absolute bottom-0 right-0 z-10"
        style={{
          left: spot.x - REACH,
          top: spot.y - REACH,
          maxWidth: 2 * REACH,
          maxHeight: 2 * REACH,
        }}
      />
    )
  );
}
