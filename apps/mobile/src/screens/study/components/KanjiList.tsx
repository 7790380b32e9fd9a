/** The Kanji List: each kanji seen, with its count, its texts and its status. */
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipStrip, Loaded, WordRow } from '../../../components';
import { useKanjiList, type KanjiInList } from '../../../hooks/kanji';
import { useTally } from '../../../hooks/tallies';
import { describeKanji } from '../../../lib/words/describeWord';
import type { ListView } from '../useListView';
import { CardList } from './CardList';
import { SortChip, StatusChips } from './ListControls';
import { NoCards } from './NoCards';
import { ReviewPrompt } from './ReviewPrompt';
import { Standing } from './Standing';

export function KanjiList({ view }: { view: ListView }): ReactNode {
  const { status, sort } = view;
  const tally = useTally({ deck: 'kanji' }).data;
  const kanji = useKanjiList(status, sort);

  const controls = tally?.all ? (
    <View className="pt-2">
      <StatusChips view={view} tally={tally} />
      <ChipStrip>
        <SortChip view={view} />
      </ChipStrip>
      <ReviewPrompt scope={{ deck: 'kanji', status }} tally={tally} />
    </View>
  ) : null;

  return (
    <Loaded query={kanji}>
      {listed => (
        <CardList
          data={listed}
          keyExtractor={item => item.lemma}
          renderItem={({ item }) => <KanjiRow listed={item} />}
          onEndReached={kanji.readMore}
          ListHeaderComponent={controls}
          ListEmptyComponent={
            <NoCards
              list="kanjiList"
              filter={{ status }}
              onChange={view.change}
            />
          }
        />
      )}
    </Loaded>
  );
}

const KanjiRow = memo(function KanjiRow({
  listed,
}: {
  listed: KanjiInList;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lemma: char, kanji, card, textCount, textTitle } = listed;
  const place = t('study.kanjiList.texts', {
    count: textCount,
    title: textTitle,
  });
  return (
    <WordRow
      {...describeKanji(char, kanji)}
      status={card.status}
      trailing={<Standing listed={listed} place={place} />}
      onPress={() => navigation.navigate('Kanji', { char })}
    />
  );
});
