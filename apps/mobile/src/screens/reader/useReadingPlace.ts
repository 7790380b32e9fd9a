/** Follows where the learner is in a text, and saves it as they read. */
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useSavePosition, type TextSummary } from '../../hooks/reading';
import { afterScroll, type Visit } from '../../lib/reading/readingPlace';

const SAVE_AFTER_MS = 500;

/** A phrase that the view is sent to. Each jump has a new `turn`, even to the same phrase. */
export interface Destination extends Omit<Visit, 'stage'> {
  turn: number;
}

export interface ReadingPlace {
  destination: Destination;
  /** The first phrase in view. */
  index: number;
  jumpTo(index: number, lookingUp: boolean): void;
  onScrolled(first: number, last: number): void;
  /** The learner acted on the phrase at `index`, which shows that they are reading it. */
  onRead(index: number): void;
}

export function useReadingPlace(
  text: TextSummary,
  soughtIndex: number | null,
): ReadingPlace {
  const saveSoon = useDelayedSave(text.id);
  const [destination, setDestination] = useState({
    anchor: soughtIndex ?? text.positionIndex ?? 0,
    lookingUp: soughtIndex !== null,
    turn: 0,
  });
  const [index, setIndex] = useState(destination.anchor);
  const visit = useRef<Visit>({ ...destination, stage: 'arriving' });

  const jumpTo = useCallback(
    (anchor: number, lookingUp: boolean) => {
      visit.current = { anchor, lookingUp, stage: 'arriving' };
      setIndex(anchor);
      setDestination(({ turn }) => ({ anchor, lookingUp, turn: turn + 1 }));
      if (!lookingUp) {
        saveSoon(anchor);
      }
    },
    [saveSoon],
  );

  const onScrolled = useCallback(
    (first: number, last: number) => {
      visit.current = afterScroll(visit.current, first, last);
      setIndex(first);
      if (visit.current.stage === 'reading') {
        saveSoon(first);
      }
    },
    [saveSoon],
  );

  const onRead = useCallback(
    (read: number) => {
      if (!visit.current.lookingUp || visit.current.stage === 'reading') {
        saveSoon(read);
      }
    },
    [saveSoon],
  );

  return useMemo(
    () => ({ destination, index, jumpTo, onScrolled, onRead }),
    [destination, index, jumpTo, onScrolled, onRead],
  );
}

/** Saves once scrolling rests, or at once on leaving. */
function useDelayedSave(textId: string): (index: number) => void {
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
