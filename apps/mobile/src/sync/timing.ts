/** How long sync waits before its next round. */

/** Long enough for a run of taps to travel together. */
export const AFTER_EDIT_MS = 1500;

/** How often an app that is open and untouched looks for news. */
export const IDLE_MS = 5 * 60_000;

/** Doubles with each setback in a row. Scattered, so that devices do not return to a server all at once. */
export function backoffMs(setbacks: number): number {
  return Math.min(1000 * 2 ** setbacks, IDLE_MS) * (1 - Math.random() / 2);
}
