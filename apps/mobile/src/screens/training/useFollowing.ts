/** Keeps a list on the current phrase, and reads the phrases near its view. */
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  PHRASES_PER_PAGE,
  usePhraseWindow,
  type ShownPhrase,
} from '../../hooks/reading/reading';

/** Further than this, the rows between have no true height yet. */
const LONGEST_SCROLL = 10;

interface Following {
  list: RefObject<FlashListRef<number> | null>;
  /** The list's key. Where scrolling would miss, the list opens afresh on the phrase. */
  opening: number;
  ready: boolean;
  byIndex: ReadonlyMap<number, ShownPhrase>;
  onScrolled(top: number): void;
}

/** `shape` changes whenever the rows change height. */
export function useFollowing(
  textId: string,
  current: number,
  shape: string,
): Following {
  const list = useRef<FlashListRef<number>>(null);
  const animated = !useReducedMotion();
  const afresh = { current, shape, top: current, ready: false };
  const [view, setView] = useState({ ...afresh, opening: 0 });
  const { byIndex, complete } = usePhraseWindow(
    textId,
    Math.floor(view.top / PHRASES_PER_PAGE),
  );

  const moved = current !== view.current;
  const far = Math.abs(current - view.top) > LONGEST_SCROLL;
  if (shape !== view.shape || (moved && far)) {
    setView({ ...afresh, opening: view.opening + 1 });
  } else if (moved || (complete && !view.ready)) {
    setView({ ...view, current, ready: view.ready || complete });
  }

  useEffect(() => {
    const row = list.current?.getLayout(current);
    if (list.current && row) {
      // A little above the middle, or at the top when the phrase is taller than the list.
      const spare = Math.max(
        0,
        list.current.getWindowSize().height - row.height,
      );
      list.current.scrollToOffset({
        offset: Math.max(0, row.y - spare / 3),
        animated,
      });
    }
  }, [animated, current]);

  return {
    list,
    opening: view.opening,
    ready: view.ready,
    byIndex,
    onScrolled: top => setView(before => ({ ...before, top })),
  };
}
