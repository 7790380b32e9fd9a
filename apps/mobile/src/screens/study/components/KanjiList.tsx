/** The Kanji List: each kanji seen, with its count, its texts and its status. */
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipStrip, List, Loaded } from '../../../components';
import { useKanjiList, type KanjiInList } from '../../../hooks/study/kanji';
import { useTally } from '../../../hooks/study/tallies';
import type { ListView } from '../useListView';
import { KanjiRow } from './KanjiRow';
import { SortChip, StatusChips } from './ListControls';
import { NoCards } from './NoCards';
import { ReviewPrompt } from './ReviewPrompt';

const renderItem: ListRenderItem<KanjiInList> = ({ item }) => (
  <KanjiRow listed={item} />
);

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
        <List
          data={listed}
          filter={[status, sort]}
          keyExtractor={item => item.lemma}
          renderItem={renderItem}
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
