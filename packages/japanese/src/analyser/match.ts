/** A match: a stretch of a phrase that could be one token. */
import type { Ending } from '../conjugation/endings';

export interface Match {
  start: number;
  end: number;
  key: number;
  ending: Ending;
}

/** What can make a match less likely than its word. Each has a cost. */
export const quirks = [
  'none',
  'respelt',
  'inKatakana',
  'katakanaPart2',
  'katakanaPart3',
  'katakanaPart4',
  'bareStem',
] as const;

/** Hears of a match from a start that the caller knows. `quirk` is a place in `quirks`. */
export type OnMatch = (
  end: number,
  key: number,
  ending: Ending,
  quirk: number,
) => void;
