/** Keeps a list of tall rows still while it is scrolled back. FlashList loses its place if a row above proves a screen taller than it guessed. */
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type RefObject } from 'react';

type ListRef<Item> = RefObject<FlashListRef<Item> | null>;

const AGAIN_AFTER_MS = 50;

/** Twice, since Android scrolls before it takes in the new heights. */
export function scrollWithLayout<Item>(
  ref: ListRef<Item>,
  offset: number,
): void {
  const scroll = (): void =>
    ref.current?.scrollToOffset({ offset, animated: false });
  scroll();
  setTimeout(scroll, AGAIN_AFTER_MS);
}

interface Place {
  index: number;
  top: number;
}

/** Gives the list's `onCommitLayoutEffect`. FlashList makes up for smaller errors itself, if it has a `keyExtractor`. */
export function useSteadyRows<Item>(ref: ListRef<Item>): () => void {
  // By list, since one with a new `key` lays its rows out afresh.
  const [firstInView] = useState(() => new WeakMap<object, Place>());

  return useCallback(() => {
    const list = ref.current;
    if (!list) {
      return;
    }
    const { index, top } = firstInView.get(list) ?? { index: 0, top: 0 };
    const shift = (list.getLayout(index)?.y ?? top) - top;
    const offset = list.getAbsoluteLastScrollOffset();
    const { height } = list.getWindowSize();
    const scrolledPast = top > offset + height;
    if (shift > height && !scrolledPast) {
      scrollWithLayout(ref, offset + shift);
    }

    const first = list.getFirstVisibleIndex();
    firstInView.set(list, { index: first, top: list.getLayout(first)?.y ?? 0 });
  }, [firstInView, ref]);
}
