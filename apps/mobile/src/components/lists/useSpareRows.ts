/** Lets a list draw the rows in view first, and those past its edges once it has stood for a moment or is scrolled. */
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/** FlashList's own choice on a phone. In a browser it would take twice this. */
export const DRAW_DISTANCE = 250;
/** At zero it still draws as far past the end as its header is high. It never draws less than the view. */
const ONLY_IN_VIEW = -1000;
/** Long enough for the rows in view to be drawn, and a screen to slide in. */
const SETTLE_MS = 400;

/** It starts over with each new `subject`. While `searching` it waits for a scroll, or spare rows would hold up the next keystroke. */
export function useSpareRows(
  subject: string,
  searching = false,
): { drawDistance: number; onScroll(): void } {
  const [settled, setSettled] = useState<string>();
  const onScroll = useLatestCallback(() => setSettled(subject));
  // A covered list must not hold up the screen that is opening over it.
  useFocusEffect(
    useCallback(() => {
      if (!searching) {
        const timer = setTimeout(
          () => startTransition(() => setSettled(subject)),
          SETTLE_MS,
        );
        return () => clearTimeout(timer);
      }
    }, [subject, searching]),
  );

  return {
    drawDistance: settled === subject ? DRAW_DISTANCE : ONLY_IN_VIEW,
    onScroll,
  };
}
