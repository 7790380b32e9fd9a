/** What keeps a draft from being saved. */
import { countCharacters, limits, type Phrase } from '@surayomi/contract';

import { LONGEST_PHRASE } from '../importing/sentences';
import { isTimed } from '../media/time';
import { wholeText } from '../reading/wholeText';
import type { Draft, DraftPhrase } from './draft';
import { tidyDraft } from './tidy';

export type TimingProblem = 'unreadableTime' | 'halfTimed' | 'backwards';
export type PhraseProblem = TimingProblem | 'phraseTooLong';

/** Overlaps are no problem: subtitles have them whenever two people speak at once. */
export function timingProblem(phrase: DraftPhrase): TimingProblem | null {
  if (phrase.unreadable?.startMs || phrase.unreadable?.endMs) {
    return 'unreadableTime';
  }
  if (isTimed(phrase)) {
    return phrase.startMs < phrase.endMs ? null : 'backwards';
  }
  return phrase.startMs === phrase.endMs ? null : 'halfTimed';
}

/** Subtitles may have come with longer phrases than prose gets, which must not block other edits. */
export function phraseLimit(stored: readonly Phrase[]): number {
  return stored.reduce(
    (longest, { content }) => Math.max(longest, content.length),
    LONGEST_PHRASE,
  );
}

/** An emptied phrase has none, since saving removes it. */
export function phraseProblem(
  phrase: DraftPhrase,
  limit: number,
): PhraseProblem | null {
  const { length } = phrase.content.trim();
  if (length === 0) {
    return null;
  }
  return length > limit ? 'phraseTooLong' : timingProblem(phrase);
}

export type DraftProblem =
  { reason: 'phrase'; index: number } | { reason: 'noText' | 'textTooLong' };

export function draftProblem(draft: Draft, limit: number): DraftProblem | null {
  const length = countCharacters(wholeText(tidyDraft(draft).phrases));
  if (length === 0 || length > limits.textLength) {
    return { reason: length === 0 ? 'noText' : 'textTooLong' };
  }
  const index = draft.phrases.findIndex(phrase => phraseProblem(phrase, limit));
  return index < 0 ? null : { reason: 'phrase', index };
}
