/** Follows where the learner is in a text, here or on another device, and saves it as they read. */
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useShowToast } from '../../components';
import type { TextSummary } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import { afterScroll, type Visit } from '../../lib/reading/readingPlace';
import type { Found } from '../../navigation/routes';
import { useDelayedSave } from './useDelayedSave';

/** A phrase that the view is sent to. Each jump has a new `turn`. */
interface Destination extends Omit<Visit, 'stage'> {
  turn: number;
  /** What Find is looking for there. */
  sought?: string;
}

export interface ReadingPlace {
  destination: Destination;
  /** The first phrase in view. */
  index: number;
  /** Makes a phrase the learner's place, and offers the way back. */
  moveTo(index: number): void;
  onScrolled(first: number, last: number): void;
  /** The learner acted on the phrase at `index`, which shows that they are reading it. */
  onRead(index: number): void;
}

export function useReadingPlace(
  text: TextSummary,
  soughtIndex: number | null,
  found: Found | undefined,
): ReadingPlace {
  const t = useT();
  const showToast = useShowToast();
  const saveSoon = useDelayedSave(text.id);
  const [destination, setDestination] = useState<Destination>({
    anchor: soughtIndex ?? text.positionIndex ?? 0,
    lookingUp: soughtIndex !== null,
    turn: 0,
  });
  const [index, setIndex] = useState(destination.anchor);
  const visit = useRef<Visit>({ ...destination, stage: 'arriving' });
  const [ownPositions] = useState(() => new Set([text.positionIndex]));

  const isReading = (): boolean =>
    !visit.current.lookingUp || visit.current.stage === 'reading';

  function save(position: number): void {
    ownPositions.add(position);
    saveSoon(position);
  }

  /** Shows a phrase, and leaves the saved position alone. */
  const jumpTo = useLatestCallback((anchor: number, sought?: string) => {
    const lookingUp = sought !== undefined;
    visit.current = { anchor, lookingUp, stage: 'arriving' };
    setIndex(anchor);
    setDestination(({ turn }) => ({
      anchor,
      lookingUp,
      sought,
      turn: turn + 1,
    }));
  });

  useLayoutEffect(() => {
    if (found) {
      jumpTo(found.index, found.query);
    }
  }, [jumpTo, found]);

  function jumpWithWayBack(anchor: number): void {
    jumpTo(anchor);
    showToast(t('reader.jumped', { phrase: anchor + 1 }), {
      label: t('reader.goBack'),
      onPress() {
        jumpTo(index);
        save(index);
      },
    });
  }

  const moveTo = useLatestCallback((anchor: number) => {
    if (anchor !== index) {
      jumpWithWayBack(anchor);
      save(anchor);
    }
  });

  const onScrolled = useLatestCallback((first: number, last: number) => {
    visit.current = afterScroll(visit.current, first, last);
    setIndex(first);
    if (visit.current.stage === 'reading') {
      save(first);
    }
  });

  const onRead = useLatestCallback((read: number) => {
    if (isReading()) {
      save(read);
    }
  });

  // A reader left open would otherwise undo another device's progress with its next scroll.
  const followOtherDevice = useLatestCallback(() => {
    const position = text.positionIndex ?? index;
    if (position !== index && !ownPositions.has(position) && isReading()) {
      jumpWithWayBack(position);
    }
  });
  useEffect(followOtherDevice, [followOtherDevice, text.readAt]);

  return useMemo(
    () => ({ destination, index, moveTo, onScrolled, onRead }),
    [destination, index, moveTo, onScrolled, onRead],
  );
}
