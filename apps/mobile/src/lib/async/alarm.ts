/** One timer that many callers may bring forward, but none can put off. */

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
