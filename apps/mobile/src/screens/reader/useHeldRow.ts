/**
 * Keeps the row that a list opened at in its place while those above it are measured.
 * FlashList would follow the first row in view, whose height may still be a guess.
 */
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type Ref } from 'react';

import { scrollWithLayout, useSteadyRows } from '../../components';

/** Each scroll may bring further rows to be measured. */
const AT_REST_AFTER_MS = 200;

export type Holding = { ref: Ref<FlashListRef<number>> } & Pick<
  FlashListProps<number>,
  | 'maintainVisibleContentPosition'
  | 'onCommitLayoutEffect'
  | 'onScrollBeginDrag'
>;

/** It lets go when the list is dragged, or has its spare rows and has come to rest. */
export function useHeldRow(index: number, hasSpareRows: boolean): Holding {
  const ref = useRef<FlashListRef<number>>(null);
  const keepSteady = useSteadyRows(ref);
  const lastTop = useRef(0);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [held, setHeld] = useState(index > 0);
  const letGo = (): void => setHeld(false);

  function hold(): void {
    const top = ref.current?.getLayout(index)?.y ?? lastTop.current;
    const moved = top !== lastTop.current;
    lastTop.current = top;
    if (moved) {
      scrollWithLayout(ref, top);
    }
    if (hasSpareRows && (moved || !resting.current)) {
      clearTimeout(resting.current);
      resting.current = setTimeout(letGo, AT_REST_AFTER_MS);
    }
  }

  return {
    ref,
    maintainVisibleContentPosition: { disabled: held },
    onCommitLayoutEffect: held ? hold : keepSteady,
    onScrollBeginDrag: letGo,
  };
}
