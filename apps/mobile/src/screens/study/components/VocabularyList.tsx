/** The words of a filter, or what a search found among them and in the dictionary. */
import type { Word } from '@surayomi/japanese';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { EmptyState, List, Loaded } from '../../../components';
import {
  useVocabulary,
  type ListedWord,
  type WordSearch,
} from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import type { ListView } from '../useListView';
import { useMarkWithUndo } from '../useMarkWithUndo';
import type { Selection } from '../useSelection';
import { useShortlist, type Heading } from '../useShortlist';
import { NoCards } from './NoCards';
import { ResultsHeading } from './ResultsHeading';
import { VocabularyRow } from './VocabularyRow';

type Item = ListedWord | Heading;

function keyOf(item: Item): string {
  return 'section' in item ? item.section : wordName(item);
}

interface Props {
  view: ListView;
  search: WordSearch;
  selection: Selection;
  header: ReactElement | null;
}

export function VocabularyList({
  view,
  search,
  selection: { ticked, toggle },
  header,
}: Props): ReactNode {
  const t = useT();
  const { sort, change, ...filter } = view;
  const words = useVocabulary(filter, sort);
  const found = search.found.data;
  const { items: results, unfold } = useShortlist(search, ticked);
  const searching = Boolean(found);
  const { mark } = useMarkWithUndo();
  const add = useLatestCallback((word: Word) => mark([word], 'learning'));

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement =>
      'section' in item ? (
        <ResultsHeading {...item} onUnfold={unfold} />
      ) : (
        <VocabularyRow
          word={item}
          ticked={ticked?.has(wordName(item))}
          found={searching}
          onToggle={toggle}
          onAdd={add}
        />
      ),
    [unfold, ticked, searching, toggle, add],
  );

  const empty = found ? (
    <EmptyState
      icon={SearchX}
      title={t('study.words.noMatch.title')}
      message={t('study.words.noMatch.message')}
    />
  ) : (
    <NoCards list="words" filter={filter} onChange={change} />
  );

  return (
    <Loaded<unknown> query={search.found.isError ? search.found : words}>
      {() => (
        <List<Item>
          query={search.query}
          filter={[filter, sort]}
          data={results ?? words.data}
          // Results are rewritten in place, which costs less than moving them.
          keyExtractor={found ? undefined : keyOf}
          getItemType={item => ('section' in item ? item.section : 'word')}
          renderItem={renderItem}
          onEndReached={found ? undefined : words.readMore}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
        />
      )}
    </Loaded>
  );
}
