/** What touching and tapping a word do in the reader. */
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { ShownPhrase } from '../../hooks/reading/reading';
import type { ShownToken } from '../../lib/reading/shownToken';
import { useLookUp, useReadyLookUp } from '../dictionary/useLookUp';

/** After the text, and the rows past the screen's edges, have been drawn. */
const READY_AFTER_MS = 800;

export interface WordTaps {
  onTouchWord(token: ShownToken, phrase: ShownPhrase): void;
  onPressWord(token: ShownToken, phrase: ShownPhrase): void;
}

/** The sheet is first built on a word of `sample`, so that a touch has only its wording to change. */
export function useWordTaps(
  sample: ShownPhrase | undefined,
  onRead: (index: number) => void,
): WordTaps {
  const lookUp = useLookUp();
  const readyLookUp = useReadyLookUp();
  const touched = useRef(false);

  const onTouchWord = useLatestCallback(
    (token: ShownToken, phrase: ShownPhrase) => {
      touched.current = true;
      readyLookUp(token, phrase);
    },
  );
  const onPressWord = useLatestCallback(
    (token: ShownToken, phrase: ShownPhrase) => {
      lookUp(token, phrase);
      onRead(phrase.index);
    },
  );

  const readySample = useLatestCallback(() => {
    const token = sample?.tokens.find(({ counted }) => counted);
    if (sample && token && !touched.current) {
      readyLookUp(token, sample);
    }
  });
  useEffect(() => {
    const timer = setTimeout(readySample, READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [readySample]);

  return { onTouchWord, onPressWord };
}
