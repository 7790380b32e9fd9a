/** The back of a kanji's card: its meanings, its readings, and the learner's commonest words with it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { useKanjiWords, type ListedKanji } from '../../../hooks/study/kanji';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import { describeKanji } from '../../../lib/words/describeWord';
import { KanjiReadings } from '../../study/components/KanjiReadings';
import { KanjiWordRow } from '../../study/components/KanjiWordRow';

const WORDS_SHOWN = 3;

export function KanjiAnswer({ drawn }: { drawn: ListedKanji }): ReactNode {
  const t = useT();
  const { lemma, kanji } = drawn;
  const { data: words = [] } = useKanjiWords(lemma);
  return (
    <>
      <Text variant="heading" weight="medium" className="text-center">
        {describeKanji(lemma, kanji).meaning || t('common.noEntry')}
      </Text>
      {kanji && <KanjiReadings kanji={kanji} />}
      <View className="-mx-4">
        {words.slice(0, WORDS_SHOWN).map(word => (
          <KanjiWordRow key={wordName(word)} word={word} />
        ))}
      </View>
    </>
  );
}
