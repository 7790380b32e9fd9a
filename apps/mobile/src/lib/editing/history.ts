/** Undo and redo, over values that are never changed in place. */

const MOST_STEPS = 200;

export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** Names the run of changes that the last step holds, such as typing in one field. */
  run?: string;
}

export function startHistory<T>(present: T): History<T> {
  return { past: [], present, future: [] };
}

/** Changes that follow each other in the same `run` are undone together. */
export function record<T>(
  history: History<T>,
  present: T,
  run?: string,
): History<T> {
  if (present === history.present) {
    return history;
  }
  const past =
    run !== undefined && run === history.run
      ? history.past
      : [...history.past, history.present].slice(-MOST_STEPS);
  return { past, present, future: [], run };
}

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
}

export function redo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}
