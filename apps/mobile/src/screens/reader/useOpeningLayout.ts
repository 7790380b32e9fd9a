/**
 * Opens the list at a phrase. Near the end of a text the screen is filled
 * upwards by guessed heights, and left alone that draws several screens of rows.
 */
import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import { DRAW_DISTANCE } from '../../components';

const LAST_FEW = 4;
/** Long enough for the rows in view to be drawn before those above them. */
const SETTLE_MS = 400;

type Layout = Pick<
  FlashListProps<number>,
  'initialScrollIndex' | 'drawDistance' | 'getItemType'
>;

export function useOpeningLayout(
  anchor: number,
  phraseCount: number,
  shown: boolean,
): Layout {
  // Elsewhere the rows above must be measured at once, or they would push the phrase out of view.
  const nearEnd = anchor > 0 && anchor >= phraseCount - LAST_FEW;
  const [settled, setSettled] = useState(!nearEnd);
  useEffect(() => {
    if (shown && !settled) {
      const timer = setTimeout(() => setSettled(true), SETTLE_MS);
      return () => clearTimeout(timer);
    }
  }, [shown, settled]);

  return {
    initialScrollIndex: anchor || undefined,
    drawDistance: settled ? DRAW_DISTANCE : 0,
    // Heights are guessed by type, and one short last phrase says little of the rest.
    getItemType: index => (nearEnd && index >= anchor ? 'last' : 'phrase'),
  };
}
