/** A kanji in the Kanji List. It opens the kanji's page. */
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text, Tile } from '../../../components';
import type { KanjiInList } from '../../../hooks/study/kanji';
import { useT } from '../../../i18n/wording';
import { describeKanji } from '../../../lib/words/describeWord';
import { CardStanding } from './CardStanding';

export const KanjiRow = memo(function KanjiRow({
  listed,
}: {
  listed: KanjiInList;
}): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const {
    lemma: char,
    kanji,
    card,
    textCount: count,
    textTitle: title,
  } = listed;
  const { meaning, reading } = describeKanji(char, kanji);
  return (
    <Pressable
      testID="word-row"
      role="button"
      onPress={() => navigation.navigate('Kanji', { char })}
      className="mx-4 min-h-16 flex-row items-center gap-3 border-b-hairline border-line py-2 active:opacity-60"
    >
      <Tile char={char} status={card.status} announced />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1}>
          {meaning || t('common.noEntry')}
        </Text>
        <Text tone="ink-faint" numberOfLines={1}>
          {reading}
        </Text>
      </View>
      <CardStanding
        listed={listed}
        place={t('study.kanjiList.texts', { count, title })}
      />
    </Pressable>
  );
});
