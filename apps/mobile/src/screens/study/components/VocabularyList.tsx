/** The words of a filter, which make way for the results of a search. */
import type { Word } from '@surayomi/japanese';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { List, Loaded } from '../../../components';
import type { PagedQuery } from '../../../hooks/paged';
import type { ListedWord, WordSearch } from '../../../hooks/study/vocabulary';
import { wordName } from '../../../lib/ids';
import type { ListView } from '../useListView';
import type { Selection } from '../useSelection';
import { NoCards } from './NoCards';
import { CurrentSearch, SearchResults } from './SearchResults';
import { VocabularyRow } from './VocabularyRow';

export interface VocabularyListProps {
  view: ListView;
  words: PagedQuery<ListedWord>;
  search: WordSearch;
  selection: Selection;
  header: ReactElement | null;
  onAdd: (word: Word) => void;
}

export function VocabularyList({
  view,
  words,
  search,
  selection: { ticked, toggle },
  header,
  onAdd,
}: VocabularyListProps): ReactNode {
  const { sort, change, ...filter } = view;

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
    () => <SearchResults ticked={ticked} toggle={toggle} onAdd={onAdd} />,
    [ticked, toggle, onAdd],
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
