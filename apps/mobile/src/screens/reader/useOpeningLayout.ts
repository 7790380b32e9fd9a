/** Opens the list at a phrase, with as few rows as will keep it there. */
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback } from 'react';

import { DRAW_DISTANCE, useSpareRows } from '../../components';

const LAST_FEW = 4;

type Layout = Pick<
  FlashListProps<number>,
  'initialScrollIndex' | 'drawDistance' | 'getItemType'
>;

export function useOpeningLayout(anchor: number, phraseCount: number): Layout {
  const spareRows = useSpareRows('phrases');
  // Near the end the screen is filled upwards. Heights are guessed by type, and one short last phrase says little of the rest.
  const nearEnd = anchor > 0 && anchor >= phraseCount - LAST_FEW;
  const getItemType = useCallback(
    (index: number) => (nearEnd && index >= anchor ? 'last' : 'phrase'),
    [nearEnd, anchor],
  );
  // Midway the rows above must be measured at once, or they would push the phrase out of view.
  const drawDistance =
    anchor === 0 || nearEnd ? spareRows.drawDistance : DRAW_DISTANCE;
  return { initialScrollIndex: anchor || undefined, drawDistance, getItemType };
}
