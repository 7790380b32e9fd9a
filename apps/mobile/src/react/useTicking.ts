/** Keeps a figure that follows the clock up to date. */
import { useEffect, useReducer } from 'react';

const TICK_MS = 100;

/** Draws the caller again and again while `running`, so keep it to a small component. */
export function useTicking(running: boolean): void {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (running) {
      const timer = setInterval(tick, TICK_MS);
      return () => clearInterval(timer);
    }
  }, [running]);
}
