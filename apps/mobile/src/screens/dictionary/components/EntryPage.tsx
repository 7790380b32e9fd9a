/** What the sheet says of a word, above the controls for its status. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import type { WordLookup } from '../../../hooks/reading/lookup';
import type { MetWord } from '../../../hooks/reading/words';
import { useT } from '../../../i18n/wording';
import { wordOf, type ShownToken } from '../../../lib/reading/shownToken';
import { EntryBody } from './EntryBody';
import { Headword } from './Headword';
import { WordActions } from './WordActions';

interface Props extends WordLookup {
  token: ShownToken;
  phrase?: ShownPhrase;
  onDoubt?: () => void;
}

export function EntryPage({
  entry,
  kanji,
  token,
  phrase,
  onDoubt,
}: Props): ReactNode {
  const t = useT();
  const word: MetWord = {
    ...wordOf(token),
    source: phrase && { textId: phrase.textId, phraseId: phrase.id },
  };
  const { counted } = token;
  const uncountedKind = token.kind === 'numeral' ? 'numeral' : 'particle';

  return (
    <>
      <Headword word={word} entry={entry} token={token} />
      <EntryBody
        word={word}
        entry={entry}
        kanji={kanji}
        counted={counted}
        onDoubt={onDoubt}
      />
      <View className="gap-2 border-t-hairline border-line px-4 pt-3">
        {counted ? (
          <WordActions word={word} shown={token.status} />
        ) : (
          <Text tone="ink-faint" className="text-center">
            {t(`dictionary.uncounted.${uncountedKind}`)}
          </Text>
        )}
      </View>
    </>
  );
}
