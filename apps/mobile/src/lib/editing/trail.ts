/** Leads from a spot in the stored text to the same spot in the edited one. */
import type { Phrase } from '@surayomi/contract';

import type { Draft } from './draft';
import { followSpot } from './moves';

export interface Landing {
  phrase: Phrase;
  index: number;
  offset: number;
}

/** Gives null when the spot's phrase has been removed. */
export type Trail = (phraseId: string, offset?: number) => Landing | null;

export function trailOf({ phrases, moves }: Draft): Trail {
  const indexes = new Map(phrases.map(({ id }, index) => [id, index]));
  return (phraseId, offset = 0) => {
    const spot = followSpot({ phraseId, offset }, moves);
    const index = indexes.get(spot.phraseId);
    return index === undefined
      ? null
      : { phrase: phrases[index], index, offset: spot.offset };
  };
}

/** The new index of the first of these phrases to remain. */
export function firstRemaining(
  stored: readonly Phrase[],
  trail: Trail,
): number | undefined {
  const first = stored.find(({ id }) => trail(id));
  return first && trail(first.id)?.index;
}

/** The new index of the phrase that now holds the end of the last of these to remain. */
export function lastRemaining(
  stored: readonly Phrase[],
  trail: Trail,
): number | undefined {
  const endOf = ({ id, content }: Phrase): Landing | null =>
    trail(id, content.length) ?? trail(id);
  const last = stored.slice().reverse().find(endOf);
  return last && endOf(last)?.index;
}
