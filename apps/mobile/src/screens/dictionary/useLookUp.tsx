/** Opens the Dictionary sheet on a tapped token. */
import type { Token } from '@surayomi/japanese';
import { useCallback } from 'react';

import { useSheets } from '../../components';
import type { ShownPhrase } from '../../hooks/reading';
import { wordOf } from '../../lib/reading/shownToken';
import { DictionarySheet } from './DictionarySheet';

/** `phrase` is left out for Japanese that is not in the library. */
export function useLookUp(): (token: Token, phrase?: ShownPhrase) => void {
  const sheets = useSheets();
  return useCallback(
    (token, phrase) =>
      sheets.show(
        <DictionarySheet word={wordOf(token)} token={token} phrase={phrase} />,
      ),
    [sheets],
  );
}
