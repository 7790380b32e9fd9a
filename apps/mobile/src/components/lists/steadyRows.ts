/** Keeps a list of tall rows still while it is scrolled back. FlashList loses its place if a row above pushes the one that it follows off the screen. */
import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { Platform } from 'react-native';

import { DRAW_DISTANCE } from './useSpareRows';

type ListRef<Item> = RefObject<FlashListRef<Item> | null>;
type Timer = ReturnType<typeof setTimeout>;

interface Steadying {
  onCommitLayoutEffect(): void;
  onScroll(): void;
}

const FLASH_LIST_RESTS_AFTER_MS = 100;
const AGAIN_AFTER_MS = 50;
const repeats = new WeakMap<object, Timer>();

/** Android needs it `twice`, since it scrolls before it takes in the new heights. The second undoes any move in between. */
export function scrollWithLayout<Item>(
  ref: ListRef<Item>,
  offset: number,
  { twice = Platform.OS === 'android' }: { twice?: boolean } = {},
): void {
  const scroll = (): void =>
    ref.current?.scrollToOffset({ offset, animated: false });
  scroll();
  clearTimeout(repeats.get(ref));
  if (twice) {
    repeats.set(ref, setTimeout(scroll, AGAIN_AFTER_MS));
  }
}

function steady<Item>(ref: ListRef<Item>): Steadying {
  // The row that FlashList follows: the first in view at its last layout or rest.
  let anchor = { index: 0, top: 0 };
  let resting: Timer | undefined;

  function chooseAnchor(): void {
    const index = ref.current?.getFirstVisibleIndex() ?? 0;
    anchor = { index, top: ref.current?.getLayout(index)?.y ?? 0 };
  }

  function followLostAnchor(list: FlashListRef<Item>): void {
    const top = list.getLayout(anchor.index)?.y ?? anchor.top;
    const offset = list.getAbsoluteLastScrollOffset();
    const bottom = offset + list.getWindowSize().height;
    const wasNear = anchor.top <= bottom + DRAW_DISTANCE;
    if (wasNear && top > Math.max(bottom, anchor.top)) {
      scrollWithLayout(ref, offset + top - anchor.top);
    }
  }

  return {
    onCommitLayoutEffect() {
      if (ref.current) {
        followLostAnchor(ref.current);
        chooseAnchor();
      }
    },
    onScroll() {
      clearTimeout(resting);
      resting = setTimeout(chooseAnchor, FLASH_LIST_RESTS_AFTER_MS);
    },
  };
}

/** Pass the result to the list, which needs a `keyExtractor` to make up for smaller errors itself. */
export function useSteadyRows<Item>(ref: ListRef<Item>): Steadying {
  return useState(() => steady(ref))[0];
}
