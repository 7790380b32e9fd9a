/** The words of a filter, which make way for the results of a search. */
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { List, Loaded } from '../../../components';
import {
  useVocabulary,
  type ListedWord,
  type WordSearch,
} from '../../../hooks/study/vocabulary';
import { wordName } from '../../../lib/ids';
import type { ListView } from '../useListView';
import type { Selection } from '../useSelection';
import { NoCards } from './NoCards';
import { CurrentSearch, SearchResults } from './SearchResults';
import { VocabularyRow } from './VocabularyRow';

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
  const { sort, change, ...filter } = view;
  const words = useVocabulary(filter, sort);

  const renderItem = useCallback<ListRenderItem<ListedWord>>(
    ({ item }) => (
      <VocabularyRow
        word={item}
        ticked={ticked?.has(wordName(item))}
        onToggle={toggle}
      />
    ),
    [ticked, toggle],
  );
  const results = useMemo(
    () => <SearchResults ticked={ticked} toggle={toggle} />,
    [ticked, toggle],
  );

  const content = search.found.data
    ? { data: null, ListFooterComponent: results }
    : {
        data: words.data,
        onEndReached: words.readMore,
        ListEmptyComponent: (
          <NoCards list="words" filter={filter} onChange={change} />
        ),
      };

  return (
    <Loaded<unknown> query={search.found.isError ? search.found : words}>
      {() => (
        <CurrentSearch value={search}>
          <List
            query={search.query}
            filter={[filter, sort]}
            keyExtractor={wordName}
            renderItem={renderItem}
            ListHeaderComponent={header}
            {...content}
          />
        </CurrentSearch>
      )}
    </Loaded>
  );
}
