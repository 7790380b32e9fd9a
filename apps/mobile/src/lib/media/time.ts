/** Stretches of a recording, and the clock that playback is timed by. */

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
export function formatTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const sixtieths = (count: number): string => `${count % 60}`.padStart(2, '0');
  return `${hours > 0 ? `${hours}:${sixtieths(minutes)}` : minutes}:${sixtieths(seconds)}`;
}

export interface Clock {
  now(): number;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}

declare const performance: { now(): number };

/** Unlike the time of day, it never jumps. */
export const steadyClock: Clock = {
  now: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, Math.ceil(ms));
    return () => clearTimeout(timer);
  },
};

/** Settles after `ms`, or once `signal` aborts. */
export function wait(
  clock: Clock,
  ms: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const cancel = clock.after(ms, finish);
    function finish(): void {
      cancel();
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
    if (signal.aborted) {
      finish();
    }
  });
}
