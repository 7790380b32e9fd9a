/** Opens the Dictionary sheet on a tapped token. */
import type { Token } from '@surayomi/japanese';
import useLatestCallback from 'use-latest-callback';

import { useSheets } from '../../components';
import type { ShownPhrase } from '../../hooks/reading/reading';
import { usePrefetchLookup } from '../../hooks/reading/words';
import { wordOf } from '../../lib/reading/shownToken';
import { DictionarySheet } from './DictionarySheet';

/** The sheet waits for its entry, so that it is drawn once and at its full height, unless the database is busy. */
const LONGEST_WAIT_MS = 100;

/** `phrase` is left out for Japanese that is not in the library. */
export function useLookUp(): (token: Token, phrase?: ShownPhrase) => void {
  const sheets = useSheets();
  const prefetch = usePrefetchLookup();
  return useLatestCallback(async (token: Token, phrase?: ShownPhrase) => {
    await Promise.race([
      prefetch(token),
      new Promise(resolve => setTimeout(resolve, LONGEST_WAIT_MS)),
    ]);
    sheets.show(
      <DictionarySheet word={wordOf(token)} token={token} phrase={phrase} />,
    );
  });
}
