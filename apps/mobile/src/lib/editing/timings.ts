/** Typing, shifting, dividing and joining the timings of phrases. */
import { isTimed, type Span, type Timings } from '../media/time';
import {
  splicePhrases,
  type Draft,
  type DraftPhrase,
  type Edge,
} from './draft';
import { formatExactTime, parseTime } from './timeText';

export function shownTime(phrase: DraftPhrase, edge: Edge): string {
  const ms = phrase[edge];
  return ms === null ? (phrase.unreadable?.[edge] ?? '') : formatExactTime(ms);
}

export function typeTime(
  draft: Draft,
  index: number,
  edge: Edge,
  typed: string,
): Draft {
  const phrase = draft.phrases[index];
  const ms = parseTime(typed);
  const kept = ms === null && typed.trim() !== '' ? typed : undefined;
  const unreadable = { ...phrase.unreadable, [edge]: kept };
  return splicePhrases(draft, index, 1, [
    { ...phrase, [edge]: ms, unreadable },
  ]);
}

export function timePhrase(draft: Draft, index: number, span: Span): Draft {
  return splicePhrases(draft, index, 1, [
    { ...draft.phrases[index], ...span, unreadable: undefined },
  ]);
}

export interface Shift {
  fromIndex: number;
  /** Negative for earlier. */
  byMs: number;
}

/** A time that would fall before the media starts becomes zero. */
export function shiftTimings(draft: Draft, { fromIndex, byMs }: Shift): Draft {
  const shifted = (ms: number | null): number | null =>
    ms === null ? null : Math.max(0, ms + byMs);
  const phrases = draft.phrases.map((phrase, index) =>
    index < fromIndex
      ? phrase
      : {
          ...phrase,
          startMs: shifted(phrase.startMs),
          endMs: shifted(phrase.endMs),
        },
  );
  return { ...draft, phrases };
}

/** The index of the first phrase that the shift would put wholly before the media, or -1. */
export function firstShiftedOut(
  phrases: readonly Timings[],
  { fromIndex, byMs }: Shift,
): number {
  return phrases.findIndex(
    ({ endMs }, index) =>
      index >= fromIndex && endMs !== null && endMs + byMs <= 0,
  );
}

/** The first part gets `share` of the span, and each at least a millisecond. */
export function divideTimings(
  whole: Timings,
  share: number,
): [Timings, Timings] {
  const middle = isTimed(whole)
    ? whole.startMs +
      1 +
      Math.round(Math.max(0, whole.endMs - whole.startMs - 2) * share)
    : null;
  return [
    { startMs: whole.startMs, endMs: middle },
    { startMs: middle, endMs: whole.endMs },
  ];
}

/** The span that covers both. Subtitles may overlap, so the second need not end last. */
export function joinTimings(a: Timings, b: Timings): Timings {
  function outermost(edge: Edge, pick: typeof Math.min): number | null {
    const times = [a[edge], b[edge]].filter(ms => ms !== null);
    return times.length > 0 ? pick(...times) : null;
  }
  return {
    startMs: outermost('startMs', Math.min),
    endMs: outermost('endMs', Math.max),
  };
}
