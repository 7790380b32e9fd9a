/** Keeps a list of tall rows still while it is scrolled back. FlashList loses its place if a row above pushes the first in view off the screen. */
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

type ListRef<Item> = RefObject<FlashListRef<Item> | null>;

const AGAIN_AFTER_MS = 50;
const repeats = new WeakMap<object, ReturnType<typeof setTimeout>>();

/** Twice, since Android scrolls before it takes in the new heights. */
export function scrollWithLayout<Item>(
  ref: ListRef<Item>,
  offset: number,
): void {
  const scroll = (): void =>
    ref.current?.scrollToOffset({ offset, animated: false });
  scroll();
  clearTimeout(repeats.get(ref));
  repeats.set(ref, setTimeout(scroll, AGAIN_AFTER_MS));
}

/** Call the result after each layout and each scroll. FlashList makes up for smaller errors itself, if it has a `keyExtractor`. */
export function useSteadyRows<Item>(ref: ListRef<Item>): () => void {
  const firstInView = useRef({ index: 0, top: 0 });

  return useCallback(() => {
    const list = ref.current;
    if (!list) {
      return;
    }
    const { index, top } = firstInView.current;
    const newTop = list.getLayout(index)?.y ?? top;
    const offset = list.getAbsoluteLastScrollOffset();
    const bottom = offset + list.getWindowSize().height;
    if (top <= bottom && newTop > bottom) {
      scrollWithLayout(ref, offset + newTop - top);
    }

    const first = list.getFirstVisibleIndex();
    firstInView.current = { index: first, top: list.getLayout(first)?.y ?? 0 };
  }, [ref]);
}
