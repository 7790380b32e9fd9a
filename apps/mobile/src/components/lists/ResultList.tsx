/** A list of a search's results, whose rows are slots. */
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { List, type ListProps } from './List';
import { SlotItems, useSlots, type Slot } from './slots';

interface Props<Item> extends Omit<ListProps<number>, 'data' | 'renderItem'> {
  items: readonly Item[];
  /** It should stay the same between searches. */
  renderSlot: (slot: Slot<Item>) => ReactElement;
  /** Every row is as high as the others, so that none needs measuring again. */
  evenRows?: boolean;
}

export function ResultList<Item>({
  items,
  renderSlot,
  evenRows,
  ...rest
}: Props<Item>): ReactNode {
  // A new array has the list measure its rows again, before they are seen.
  const fresh = useMemo(() => [...items.keys()], [items]);
  const lasting = useMemo(
    () => [...Array(items.length).keys()],
    [items.length],
  );
  const slotAt = useSlots(items);
  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: at }) => renderSlot(slotAt(at)),
    [renderSlot, slotAt],
  );
  return (
    <SlotItems value={items}>
      <List
        data={evenRows ? lasting : fresh}
        renderItem={renderItem}
        {...rest}
      />
    </SlotItems>
  );
}
