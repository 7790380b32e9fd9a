/**
 * Keeps the text still while rows above it are measured, in the two cases where FlashList does not.
 * On opening it would follow the first row in view, whose height may be a guess. Later it loses a row that moves by more than a screen.
 */
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type Ref } from 'react';

/** Android scrolls before it takes in new heights. */
const AGAIN_AFTER_MS = 50;
/** Each scroll may bring further rows to be measured. */
const AT_REST_AFTER_MS = 200;

type List = FlashListRef<number>;

export type SteadyRows = { ref: Ref<List> } & Pick<
  FlashListProps<number>,
  | 'maintainVisibleContentPosition'
  | 'onCommitLayoutEffect'
  | 'onScrollBeginDrag'
>;

/** The opening ends when the list is dragged, or has its spare rows and has come to rest. */
export function useSteadyRows(
  anchor: number,
  hasSpareRows: boolean,
): SteadyRows {
  const ref = useRef<List>(null);
  const followed = useRef({ index: anchor, top: 0 });
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [opening, setOpening] = useState(anchor > 0);
  const endOpening = (): void => setOpening(false);

  function scrollTo(offset: number): void {
    const scroll = (): void =>
      ref.current?.scrollToOffset({ offset, animated: false });
    scroll();
    setTimeout(scroll, AGAIN_AFTER_MS);
  }

  /** Gives how far the followed row has moved since the last layout, and follows the row at `index` from now on. */
  function follow(list: List, index: number): number {
    const last = followed.current;
    followed.current = { index, top: list.getLayout(index)?.y ?? 0 };
    return (list.getLayout(last.index)?.y ?? last.top) - last.top;
  }

  function holdAnchor(list: List): void {
    const moved = follow(list, anchor) !== 0;
    if (moved) {
      scrollTo(followed.current.top);
    }
    if (hasSpareRows && (moved || !resting.current)) {
      clearTimeout(resting.current);
      resting.current = setTimeout(endOpening, AT_REST_AFTER_MS);
    }
  }

  function catchLostRow(list: List): void {
    const shift = follow(list, list.getFirstVisibleIndex());
    if (shift > list.getWindowSize().height) {
      scrollTo(list.getAbsoluteLastScrollOffset() + shift);
    }
  }

  const steady = opening ? holdAnchor : catchLostRow;
  return {
    ref,
    maintainVisibleContentPosition: { disabled: opening },
    onCommitLayoutEffect: () => ref.current && steady(ref.current),
    onScrollBeginDrag: endOpening,
  };
}
