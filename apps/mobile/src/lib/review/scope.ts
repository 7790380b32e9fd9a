/** Which cards a list shows, and which a review draws from. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';

import { wordName } from '../ids';

export interface VocabularyFilter {
  status?: Status;
  textId?: string;
}

export type ReviewScope =
  | ({ deck: 'words' } & VocabularyFilter)
  | { deck: 'chosenWords'; words: Word[]; textId?: string }
  | { deck: 'kanji'; status?: Status };

export const cardSorts = ['frequency', 'recency'] as const;
export type CardSort = (typeof cardSorts)[number];

/** What is left for the next sitting. Only chosen words need telling, since they come up whether due or not. */
export function scopeAfter(
  scope: ReviewScope,
  reviewed: readonly Word[],
): ReviewScope {
  if (scope.deck !== 'chosenWords') {
    return scope;
  }
  const names = new Set(reviewed.map(wordName));
  return {
    ...scope,
    words: scope.words.filter(word => !names.has(wordName(word))),
  };
}

/** The cards being learned in the deck that `scope` draws from. */
export function learningIn({ deck }: ReviewScope): ReviewScope {
  return { deck: deck === 'kanji' ? 'kanji' : 'words', status: 'learning' };
}
