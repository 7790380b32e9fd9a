/** A text as it stands in the editor. Each edit makes a new draft, which shares the phrases it left alone. */
import type { Phrase } from '@surayomi/contract';

import type { Timings } from '../media/time';
import type { Move } from './moves';

export type Edge = keyof Timings;

export interface DraftPhrase extends Phrase {
  /** What was typed for a time, when it could not be read. */
  unreadable?: Partial<Record<Edge, string>>;
}

export interface Draft {
  phrases: readonly DraftPhrase[];
  moves: readonly Move[];
}

export function startDraft(phrases: readonly Phrase[]): Draft {
  return { phrases, moves: [] };
}

/** Puts `replacements` in place of `count` phrases. */
export function splicePhrases(
  { phrases, moves }: Draft,
  index: number,
  count: number,
  replacements: DraftPhrase[],
  move?: Move,
): Draft {
  const spliced = phrases.slice();
  spliced.splice(index, count, ...replacements);
  return { phrases: spliced, moves: move ? [...moves, move] : moves };
}
