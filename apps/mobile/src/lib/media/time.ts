/** Stretches of a recording, and how their times are shown. */

export interface Span {
  startMs: number;
  /** Infinity runs to the end of the media. */
  endMs: number;
}

export interface Timings {
  startMs: number | null;
  endMs: number | null;
}

export function isTimed<T extends Timings>(phrase: T): phrase is T & Span {
  return phrase.startMs !== null && phrase.endMs !== null;
}

/** As a player shows it: 1:05, or 2:01:05. */
export function formatMediaTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const sixtieths = (count: number): string => `${count % 60}`.padStart(2, '0');
  return `${hours > 0 ? `${hours}:${sixtieths(minutes)}` : minutes}:${sixtieths(seconds)}`;
}
