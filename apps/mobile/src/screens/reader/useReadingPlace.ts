/** Follows where the learner is in a text, here or on another device, and saves it as they read. */
import { useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useShowToast } from '../../components';
import type { TextSummary } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import { afterScroll, type Visit } from '../../lib/reading/readingPlace';
import { useDelayedSave } from './useDelayedSave';

/** A phrase that the view is sent to. Each jump that moves the view has a new `turn`. */
interface Destination extends Omit<Visit, 'stage'> {
  turn: number;
  /** What Find is looking for there. */
  sought?: string;
}

export interface ReadingPlace {
  destination: Destination;
  /** The first phrase in view. */
  index: number;
  /** Shows a phrase, and leaves the saved position alone. */
  jumpTo(index: number, lookingUp: boolean, sought?: string): void;
  /** Makes a phrase the learner's place, and offers the way back. */
  moveTo(index: number): void;
  onScrolled(first: number, last: number): void;
  /** The learner acted on the phrase at `index`, which shows that they are reading it. */
  onRead(index: number): void;
}

export function useReadingPlace(
  text: TextSummary,
  soughtIndex: number | null,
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

  const jumpTo = useLatestCallback(
    (anchor: number, lookingUp: boolean, sought?: string) => {
      // Most keystrokes of a search keep its match, and need no new list.
      const isThere = anchor === destination.anchor && anchor === index;
      visit.current = {
        anchor,
        lookingUp,
        stage: isThere ? 'arrived' : 'arriving',
      };
      setIndex(anchor);
      setDestination(({ turn }) => ({
        anchor,
        lookingUp,
        sought,
        turn: isThere ? turn : turn + 1,
      }));
    },
  );

  function jumpWithWayBack(anchor: number): void {
    jumpTo(anchor, false);
    showToast(t('reader.jumped', { phrase: anchor + 1 }), {
      label: t('reader.goBack'),
      onPress() {
        jumpTo(index, false);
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
    () => ({ destination, index, jumpTo, moveTo, onScrolled, onRead }),
    [destination, index, jumpTo, moveTo, onScrolled, onRead],
  );
}
