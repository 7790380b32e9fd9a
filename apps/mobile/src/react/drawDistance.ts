/** How much a list draws past the screen's edge. */
import type { FlashListProps } from '@shopify/flash-list';

/** FlashList's own choice on a phone. In a browser it would take twice this. */
export const DRAW_DISTANCE = 250;

/** Each keystroke of a search draws every row again, the spare ones too, so it keeps none that cannot be seen. */
export function drawingFor(
  query: string | null | undefined,
): Pick<FlashListProps<unknown>, 'drawDistance' | 'maxItemsInRecyclePool'> {
  return query
    ? { drawDistance: 20, maxItemsInRecyclePool: 0 }
    : { drawDistance: DRAW_DISTANCE };
}
