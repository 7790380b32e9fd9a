/** Opens the list at a phrase, with no more rows than are in view. */
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback } from 'react';

import { DRAW_DISTANCE, useSpareRows } from '../../components';
import { useHeldRow, type Holding } from './useHeldRow';

const LAST_FEW = 4;

type Layout = Holding &
  Pick<
    FlashListProps<number>,
    'initialScrollIndex' | 'drawDistance' | 'getItemType'
  >;

export function useOpeningLayout(anchor: number, phraseCount: number): Layout {
  const { drawDistance } = useSpareRows('phrases');
  // Near the end the screen is filled upwards. Heights are guessed by type, and one short last phrase says little of the rest.
  const nearEnd = anchor > 0 && anchor >= phraseCount - LAST_FEW;
  const firstOfLast = nearEnd ? anchor : phraseCount;
  const getItemType = useCallback(
    (index: number) => (index < firstOfLast ? 'phrase' : 'last'),
    [firstOfLast],
  );
  return {
    initialScrollIndex: anchor || undefined,
    drawDistance,
    getItemType,
    ...useHeldRow(anchor, drawDistance === DRAW_DISTANCE),
  };
}
