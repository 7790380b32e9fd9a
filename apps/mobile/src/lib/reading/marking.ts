/** What a word's new status does to a text that is showing. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';

import { isTokenOf } from '../words/isTokenOf';
import { comprehension } from './comprehension';
import type { ShownToken } from './shownToken';

/** Gives `phrase` itself back when it lacks the word. */
export function recoloured<Phrase extends { tokens: ShownToken[] }>(
  phrase: Phrase,
  word: Word,
  status: Status,
): Phrase {
  if (!phrase.tokens.some(token => isTokenOf(word, token))) {
    return phrase;
  }
  const tokens = phrase.tokens.map(token =>
    isTokenOf(word, token) ? { ...token, status } : token,
  );
  return { ...phrase, tokens };
}

interface Counts {
  wordCount: number;
  knownCount: number;
  comprehension: number | null;
}

export interface Shift {
  from: Status;
  to: Status;
  /** Of the word's tokens in the text. */
  count: number;
}

export function recounted<Text extends Counts>(
  text: Text,
  { from, to, count }: Shift,
): Text {
  const knownAs = (status: Status): number => (status === 'known' ? count : 0);
  const knownCount = text.knownCount - knownAs(from) + knownAs(to);
  return {
    ...text,
    knownCount,
    comprehension: comprehension(knownCount, text.wordCount),
  };
}
