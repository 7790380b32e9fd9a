/** A word, written with the kanji that it is listed under. It opens the word's page. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { WordRow } from '../../../components';
import type { KanjiWord } from '../../../hooks/study/kanji';
import { describeWord } from '../../../lib/words/describeWord';
import { CardStanding } from './CardStanding';

export function KanjiWordRow({ word }: { word: KanjiWord }): ReactNode {
  const navigation = useNavigation();
  const { lemma, reading, entry, spelling } = word;
  return (
    <WordRow
      {...describeWord(word, entry && { ...entry, headword: spelling })}
      trailing={<CardStanding listed={word} />}
      onPress={() => navigation.navigate('Word', { lemma, reading })}
    />
  );
}
