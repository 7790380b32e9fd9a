/** Opens the Dictionary sheet on a tapped token. */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useSheets } from '../../components';
import type { ShownPhrase } from '../../hooks/reading/reading';
import { usePrefetchLookup } from '../../hooks/reading/lookup';
import type { ShownToken } from '../../lib/reading/shownToken';
import { DictionarySheet } from './DictionarySheet';

/** The sheet waits for its entry, so that it is drawn once and at its full height, unless the dictionary is still opening. */
const LONGEST_WAIT_MS = 100;

/** `phrase` is left out for Japanese that is not in the library. */
export function useLookUp(): (token: ShownToken, phrase?: ShownPhrase) => void {
  const sheets = useSheets();
  const prefetch = usePrefetchLookup();
  return useLatestCallback(async (token: ShownToken, phrase?: ShownPhrase) => {
    await Promise.race([
      prefetch(token, phrase?.textId),
      new Promise(resolve => setTimeout(resolve, LONGEST_WAIT_MS)),
    ]);
    sheets.show(<DictionarySheet tapped={token} phrase={phrase} />);
  });
}

type ReadyLookUp = (
  token: ShownToken,
  phrase: ShownPhrase,
  /** A tap throws half-done background work away, so a touched word is drawn at once. */
  pace: 'atOnce' | 'inBackground',
) => void;

/** Draws the sheet out of sight for a token that may be about to be tapped. It stands by until the screen is left. */
export function useReadyLookUp(): ReadyLookUp {
  const sheets = useSheets();
  const prefetch = usePrefetchLookup();
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => () => sheets.standBy(null), [sheets]));
  return useLatestCallback<ReadyLookUp>(async (token, phrase, pace) => {
    function draw(): void {
      if (navigation.isFocused()) {
        sheets.standBy(<DictionarySheet tapped={token} phrase={phrase} />);
      }
    }
    await prefetch(token, phrase.textId);
    if (pace === 'atOnce') {
      draw();
    } else {
      startTransition(draw);
    }
  });
}
