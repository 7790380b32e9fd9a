/** How long sync waits before its next round. */

/** Long enough for a run of taps to travel together. */
export const AFTER_EDIT_MS = 1500;

/** How often an app that is open and untouched looks for news. */
export const IDLE_MS = 5 * 60_000;

/** Doubles with each setback in a row. Scattered, so that devices do not return to a server all at once. */
export function backoffMs(setbacks: number): number {
  return Math.min(1000 * 2 ** setbacks, IDLE_MS) * (1 - Math.random() / 2);
}

export interface Alarm {
  /** Rings after this long, unless it is already set to ring sooner. */
  ringWithin(ms: number): void;
  cancel(): void;
}

export function createAlarm(ring: () => void): Alarm {
  let set: { timer: ReturnType<typeof setTimeout>; ms: number } | undefined;

  function cancel(): void {
    if (set) {
      clearTimeout(set.timer);
      set = undefined;
    }
  }

  return {
    cancel,
    ringWithin(ms) {
      if (!set || ms < set.ms) {
        cancel();
        const timer = setTimeout(() => {
          set = undefined;
          ring();
        }, ms);
        set = { timer, ms };
      }
    },
  };
}
