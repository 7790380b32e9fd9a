/** The words of a filter, or what a search found among them and in the dictionary. */
import type { Word } from '@surayomi/japanese';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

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
import { useMarkWithUndo } from '../useMarkWithUndo';
import type { Selection } from '../useSelection';
import { ListHeading } from './ListHeading';
import { NoCards } from './NoCards';
import { VocabularyRow } from './VocabularyRow';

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
  const searching = Boolean(found);
  const { mark } = useMarkWithUndo();
  const add = useLatestCallback((word: Word) => mark([word], 'learning'));

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement =>
      typeof item === 'string' ? (
        <ListHeading label={t(`study.words.${item}`)} />
      ) : (
        <VocabularyRow
          word={item}
          ticked={ticked?.has(wordName(item))}
          found={searching}
          onToggle={toggle}
          onAdd={add}
        />
      ),
    [t, ticked, searching, toggle, add],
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
          getItemType={item => typeof item}
          renderItem={renderItem}
          onEndReached={found ? undefined : words.readMore}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
        />
      )}
    </Loaded>
  );
}
