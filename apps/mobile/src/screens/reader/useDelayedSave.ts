/** Saves the reading position once scrolling rests, or at once on leaving. */
import { useCallback, useEffect, useRef } from 'react';

import { useSavePosition } from '../../hooks/reading/reading';

const SAVE_AFTER_MS = 500;

export function useDelayedSave(textId: string): (index: number) => void {
  const { mutate: save } = useSavePosition(textId);
  const pending = useRef<{
    index: number;
    timer: ReturnType<typeof setTimeout>;
  }>(null);

  const flush = useCallback(() => {
    if (pending.current) {
      clearTimeout(pending.current.timer);
      save(pending.current.index);
      pending.current = null;
    }
  }, [save]);
  useEffect(() => flush, [flush]);

  return useCallback(
    index => {
      clearTimeout(pending.current?.timer);
      pending.current = { index, timer: setTimeout(flush, SAVE_AFTER_MS) };
    },
    [flush],
  );
}
