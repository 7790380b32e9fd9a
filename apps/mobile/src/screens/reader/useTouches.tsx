/** What touching a word, tapping it and holding a sentence do in the reader. */
import { useEffect, useMemo, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useSheets } from '../../components';
import type { ShownPhrase } from '../../hooks/reading/reading';
import type { ShownToken } from '../../lib/reading/shownToken';
import { useLookUp, useReadyLookUp } from '../dictionary/useLookUp';
import { SentenceMenu } from './components/SentenceMenu';

/** After the text, and the rows past the screen's edges, have been drawn. */
const READY_AFTER_MS = 800;

export interface Touches {
  onTouchWord(token: ShownToken, phrase: ShownPhrase): void;
  onPressWord(token: ShownToken, phrase: ShownPhrase): void;
  onHoldPhrase(index: number): void;
}

export function useTouches(
  phrases: ReadonlyMap<number, ShownPhrase>,
  firstInView: number,
  onRead: (index: number) => void,
): Touches {
  const sheets = useSheets();
  const lookUp = useLookUp();
  const readyLookUp = useReadyLookUp();
  const touched = useRef(false);
  // Lifting the finger after a long press would also count as a tap on the word under it.
  const heldDown = useRef(false);

  const onTouchWord = useLatestCallback(
    (token: ShownToken, phrase: ShownPhrase) => {
      touched.current = true;
      readyLookUp(token, phrase, 'atOnce');
    },
  );
  const onPressWord = useLatestCallback(
    (token: ShownToken, phrase: ShownPhrase) => {
      if (!heldDown.current) {
        lookUp(token, phrase);
        onRead(phrase.index);
      }
    },
  );
  const onHoldPhrase = useLatestCallback(async (index: number) => {
    const phrase = phrases.get(index);
    if (phrase) {
      heldDown.current = true;
      sheets.show(<SentenceMenu phrase={phrase} />);
      await sheets.dismissed();
      heldDown.current = false;
    }
  });

  // The sheet is first built on any word, so that a touch has only its wording to change.
  const readySample = useLatestCallback(() => {
    const sample = phrases.get(firstInView);
    const token = sample?.tokens.find(({ counted }) => counted);
    if (sample && token && !touched.current) {
      readyLookUp(token, sample, 'inBackground');
    }
  });
  useEffect(() => {
    const timer = setTimeout(readySample, READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [readySample]);

  return useMemo(
    () => ({ onTouchWord, onPressWord, onHoldPhrase }),
    [onTouchWord, onPressWord, onHoldPhrase],
  );
}
