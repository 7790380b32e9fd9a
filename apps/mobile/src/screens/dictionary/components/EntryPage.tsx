/** What the sheet says of a word, above the controls for its status. */
import { useNavigation } from '@react-navigation/native';
import type { Token, Word } from '@surayomi/japanese';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Chip, SheetBody, Text, useSheets } from '../../../components';
import type { ShownPhrase } from '../../../hooks/reading/reading';
import type { MetWord, WordLookup } from '../../../hooks/reading/words';
import { useT } from '../../../i18n/wording';
import { Headword } from './Headword';
import { KanjiLines } from './KanjiLines';
import { Senses } from './Senses';
import { WordActions } from './WordActions';

interface Props extends WordLookup {
  word: Word;
  token?: Token;
  phrase?: ShownPhrase;
  onDoubt?: () => void;
}

export function EntryPage({
  word,
  token,
  phrase,
  entry,
  kanji,
  status,
  onDoubt,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const met = useMemo<MetWord>(
    () => ({
      ...word,
      source: phrase && { textId: phrase.textId, phraseId: phrase.id },
    }),
    [word, phrase],
  );
  const uncounted =
    token && !token.counted
      ? token.kind === 'numeral'
        ? 'numeral'
        : 'particle'
      : null;

  function openSentences(): void {
    sheets.close();
    navigation.navigate('Word', { lemma: word.lemma, reading: word.reading });
  }

  const openKanji = useLatestCallback((char: string) => {
    sheets.close();
    navigation.navigate('Kanji', { char });
  });

  const footer = uncounted ? (
    <Text tone="ink-faint" className="text-center">
      {t(`dictionary.uncounted.${uncounted}`)}
    </Text>
  ) : (
    <WordActions word={met} status={status} />
  );

  return (
    <>
      <Headword word={met} entry={entry} token={token} />
      <SheetBody flush>
        <View testID="meanings" className="px-4 pb-3">
          {entry ? (
            <Senses senses={entry.senses} />
          ) : (
            !uncounted && <Text tone="ink-soft">{t('dictionary.noEntry')}</Text>
          )}
        </View>
        <KanjiLines kanji={kanji} onOpen={openKanji} />
        <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
          {onDoubt && (
            <Chip
              label={t('dictionary.alternatives.title')}
              onPress={onDoubt}
            />
          )}
          {!uncounted && (
            <Chip
              label={t('dictionary.sentences')}
              trailingIcon={ChevronRight}
              onPress={openSentences}
            />
          )}
        </View>
      </SheetBody>
      <View className="gap-2 border-t-hairline border-line px-4 pt-3">
        {footer}
      </View>
    </>
  );
}
