/** Places that each search fills anew. Their rows keep their frames, so a keystroke draws only the wording. */
import { createContext, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

export interface Slot<Item> {
  /** What it holds now, for a press handler. */
  item(): Item;
  /** Draws the part of a row that changes with its item. */
  show(draw: (item: Item) => ReactNode): ReactNode;
}

/** Goes around the rows, with the items that `useSlots` was given. */
export const SlotItems = createContext<readonly unknown[]>([]);

/** The function that it gives stays the same, and so does each slot. */
export function useSlots<Item>(
  items: readonly Item[],
): (at: number) => Slot<Item> {
  const itemAt = useLatestCallback((at: number) => items[at]);
  const [slotAt] = useState(() => {
    const slots: Slot<Item>[] = [];
    return (at: number) =>
      (slots[at] ??= {
        item: () => itemAt(at),
        show: draw => (
          <SlotItems.Consumer>
            {current => at in current && draw(current[at] as Item)}
          </SlotItems.Consumer>
        ),
      });
  });
  return slotAt;
}
