/** The part of the sheet that scrolls: a word's meanings, its kanji, and where they lead. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Chip, SheetBody, Text, useSheets } from '../../../components';
import type { WordLookup } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';
import { KanjiLines } from './KanjiLines';
import { Senses } from './Senses';

interface Props extends Pick<WordLookup, 'entry' | 'kanji'> {
  word: Word;
  /** Whether it counts towards comprehension. */
  counted: boolean;
  onDoubt?: () => void;
}

export function EntryBody({
  word: { lemma, reading },
  entry,
  kanji,
  counted,
  onDoubt,
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();

  const openSentences = useLatestCallback(() => {
    sheets.close();
    navigation.navigate('Word', { lemma, reading });
  });

  function openKanji(char: string): void {
    sheets.close();
    navigation.navigate('Kanji', { char });
  }

  return (
    <SheetBody flush>
      <View testID="meanings" className="px-4 pb-3">
        {entry ? (
          <Senses senses={entry.senses} />
        ) : (
          counted && <Text tone="ink-soft">{t('dictionary.noEntry')}</Text>
        )}
      </View>
      <KanjiLines kanji={kanji} onOpen={openKanji} />
      <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
        {onDoubt && (
          <Chip label={t('dictionary.alternatives.title')} onPress={onDoubt} />
        )}
        {counted && (
          <Chip label={t('dictionary.sentences')} onPress={openSentences} />
        )}
      </View>
    </SheetBody>
  );
}
