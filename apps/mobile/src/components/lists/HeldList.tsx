/**
 * A list of uneven rows that opens at one of them, and holds it in place while those above it are measured.
 * FlashList would follow the first row in view, whose height may still be a guess.
 */
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';

import { scrollWithLayout, useSteadyRows } from './steadyRows';
import { useSpareRows } from './useSpareRows';

/** Each scroll may bring further rows to be measured. */
const AT_REST_AFTER_MS = 200;

interface Props<Item> extends Omit<FlashListProps<Item>, 'drawDistance'> {
  ref?: RefObject<FlashListRef<Item> | null>;
  opensAt: number;
  keyExtractor: (item: Item) => string;
}

/** It lets go when it is dragged, or has its spare rows and has come to rest. */
export function HeldList<Item>({
  ref,
  opensAt,
  onViewableItemsChanged,
  ...rest
}: Props<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  const steady = useSteadyRows(list);
  // Rows measured above it while the list opens would make the row flicker.
  const { drawDistance } = useSpareRows('opening');
  const lastTop = useRef(0);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [held, setHeld] = useState(opensAt > 0);
  const wasHeld = useRef(held);
  const letGo = (): void => setHeld(false);
  // Heights are guessed by type, so a type of its own fixes a row's guess. A new guess would move the held row, at first without those below it.
  const getItemType = (_item: Item, index: number): number | undefined =>
    held && index < opensAt ? index : undefined;

  function hold(): void {
    const top = list.current?.getLayout(opensAt)?.y ?? lastTop.current;
    const moved = top !== lastTop.current;
    lastTop.current = top;
    if (moved) {
      // FlashList repeats its opening scroll a moment late, to where the row was.
      scrollWithLayout(list, top, { twice: true });
    }
    if (drawDistance > 0 && (moved || !resting.current)) {
      clearTimeout(resting.current);
      resting.current = setTimeout(letGo, AT_REST_AFTER_MS);
    }
  }

  // FlashList corrects nothing in the layout in which it takes over.
  function afterLayout(): void {
    if (wasHeld.current) {
      hold();
    }
    if (!held) {
      steady.onCommitLayoutEffect();
    }
    wasHeld.current = held;
  }

  // Between a new layout and the scroll that follows it, FlashList takes other rows to be in view.
  const reportInView: Props<Item>['onViewableItemsChanged'] = change => {
    if (!held || change.viewableItems[0]?.index === opensAt) {
      onViewableItemsChanged?.(change);
    }
  };
  useEffect(() => {
    if (!held && lastTop.current > 0) {
      list.current?.recomputeViewableItems();
    }
  }, [held, list]);

  return (
    <FlashList
      ref={list}
      initialScrollIndex={opensAt || undefined}
      drawDistance={drawDistance}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ disabled: held }}
      onCommitLayoutEffect={afterLayout}
      onScroll={held ? undefined : steady.onScroll}
      onScrollBeginDrag={letGo}
      onViewableItemsChanged={onViewableItemsChanged && reportInView}
      {...rest}
    />
  );
}
