/** The words of a filter, or what a search found among them and in the dictionary. */
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState, List, Loaded } from '../../../components';
import {
  useVocabulary,
  type FoundWords,
  type ListedWord,
  type WordSearch,
} from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import type { ListView } from '../useListView';
import type { Selection } from '../useSelection';
import { ListHeading } from './ListHeading';
import { NoCards } from './NoCards';
import { isAddable, VocabularyRow } from './VocabularyRow';

type Section = keyof FoundWords;
type Item = ListedWord | Section;

const sections: Section[] = ['own', 'others'];

function inSections(found: FoundWords): Item[] {
  return sections.flatMap(section =>
    found[section].length > 0 ? [section, ...found[section]] : [],
  );
}

function keyOf(item: Item): string {
  return typeof item === 'string' ? item : wordName(item);
}

/** Rows are recycled among those of the same build. */
function typeOf(item: Item): string {
  if (typeof item === 'string') {
    return 'heading';
  }
  return isAddable(item) ? 'addable' : 'word';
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
  const results = useMemo(() => found && inSections(found), [found]);

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement =>
      typeof item === 'string' ? (
        <ListHeading label={t(`study.words.${item}`)} />
      ) : (
        <VocabularyRow
          word={item}
          ticked={ticked?.has(wordName(item))}
          onToggle={toggle}
        />
      ),
    [t, ticked, toggle],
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
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderItem}
          onEndReached={found ? undefined : words.readMore}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
        />
      )}
    </Loaded>
  );
}
