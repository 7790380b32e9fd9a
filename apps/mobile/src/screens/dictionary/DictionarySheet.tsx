/** The Dictionary sheet: a word's entry, or the other words that the tapped spot could be. */
import type { Token } from '@surayomi/japanese';
import { memo, useCallback, useState, type ReactNode } from 'react';

import { Loaded } from '../../components';
import { useWordLookup } from '../../hooks/reading/lookup';
import type { ShownPhrase } from '../../hooks/reading/reading';
import { wordOf, type ShownToken } from '../../lib/reading/shownToken';
import { Alternatives } from './components/Alternatives';
import { EntryPage } from './components/EntryPage';

interface Props {
  tapped: ShownToken;
  phrase?: ShownPhrase;
}

export const DictionarySheet = memo(function DictionarySheet({
  tapped,
  phrase,
}: Props): ReactNode {
  const [corrected, setCorrected] = useState<ShownToken>();
  const token = corrected ?? tapped;
  const [doubting, setDoubting] = useState(false);
  const lookup = useWordLookup(wordOf(token), token.surface);
  const doubt = useCallback(() => setDoubting(true), []);

  function settle(chosen?: Token): void {
    setDoubting(false);
    if (chosen) {
      setCorrected({ ...chosen, status: 'unknown' });
    }
  }

  if (doubting && phrase) {
    return <Alternatives phrase={phrase} current={token} onDone={settle} />;
  }
  return (
    <Loaded query={lookup}>
      {found => (
        <EntryPage
          {...found}
          token={token}
          phrase={phrase}
          onDoubt={phrase && doubt}
        />
      )}
    </Loaded>
  );
});
