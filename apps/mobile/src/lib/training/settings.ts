/** How a text is trained, and the rules of its phrase range, which is 1-based and inclusive. */
import type { Payload } from '@surayomi/contract';

import type { Cue } from './sequence';

export type TrainingSettings = Payload<'trainingSettings'>;
export type Range = Pick<TrainingSettings, 'start' | 'end'>;

export const speeds = [0.5, 0.6, 0.75, 0.9, 1, 1.1, 1.25, 1.5];
export const repeats = [1, 2, 3, 4, 5, 10];

export function defaultSettings(phraseCount: number): TrainingSettings {
  return {
    start: 1,
    end: phraseCount,
    repeat: 1,
    pauseAfterPhrase: false,
    loop: false,
    speed: 1,
    hideText: false,
  };
}

export function inRange({ start, end }: Range, index: number): boolean {
  return index + 1 >= start && index + 1 <= end;
}

/** Untimed phrases have no cue, so they are passed over. */
export function cuesInRange(cues: readonly Cue[], range: Range): Cue[] {
  return cues.filter(cue => inRange(range, cue.index));
}

/** A remembered range outlives edits that shorten its text. */
export function fitRange({ start, end }: Range, phraseCount: number): Range {
  return {
    start: start > phraseCount ? 1 : start,
    end: Math.min(end, phraseCount),
  };
}

export function widenRange({ start, end }: Range, index: number): Range {
  return { start: Math.min(start, index + 1), end: Math.max(end, index + 1) };
}

export function isPhraseNumber(value: number, phraseCount: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= phraseCount;
}

export type RangeProblem = 'outside' | 'backwards' | 'untimed';

export function rangeProblem(
  range: Range,
  phraseCount: number,
  cues: readonly Cue[],
): RangeProblem | null {
  if (
    ![range.start, range.end].every(end => isPhraseNumber(end, phraseCount))
  ) {
    return 'outside';
  }
  if (range.start > range.end) {
    return 'backwards';
  }
  return cues.some(cue => inRange(range, cue.index)) ? null : 'untimed';
}
