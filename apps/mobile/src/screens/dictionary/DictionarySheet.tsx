/** The Dictionary sheet: a word's entry, or the other words that the tapped spot could be. */
import type { Token, Word } from '@surayomi/japanese';
import { useState, type ReactNode } from 'react';

import { Loaded } from '../../components';
import type { ShownPhrase } from '../../hooks/reading/reading';
import { useWordLookup } from '../../hooks/reading/words';
import { wordOf } from '../../lib/reading/shownToken';
import { Alternatives } from './components/Alternatives';
import { EntryPage } from './components/EntryPage';

interface Props {
  word: Word;
  token?: Token;
  phrase?: ShownPhrase;
}

export function DictionarySheet({ phrase, ...tapped }: Props): ReactNode {
  const [{ word, token }, setShown] = useState(tapped);
  const [doubting, setDoubting] = useState(false);
  const lookup = useWordLookup(word, token?.surface);

  function settle(chosen?: Token): void {
    setDoubting(false);
    if (chosen) {
      setShown({ word: wordOf(chosen), token: chosen });
    }
  }

  if (doubting && token && phrase) {
    return <Alternatives phrase={phrase} current={token} onDone={settle} />;
  }
  return (
    <Loaded query={lookup}>
      {found => (
        <EntryPage
          {...found}
          word={word}
          token={token}
          phrase={phrase}
          onDoubt={token && phrase && (() => setDoubting(true))}
        />
      )}
    </Loaded>
  );
}
