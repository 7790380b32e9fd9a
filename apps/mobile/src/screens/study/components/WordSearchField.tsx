/** Vocabulary's search box. It keeps what is typed to itself, so that the list is drawn once for a keystroke, not twice. */
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { SearchField } from '../../../components';
import type { Query } from '../../../hooks/local';
import {
  useWordSearch,
  type FoundWords,
} from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import type { VocabularyFilter } from '../../../lib/review/scope';

export interface WordSearch extends Pick<
  Query<FoundWords | null>,
  'data' | 'isError' | 'refetch'
> {
  query: string;
}

interface Props {
  filter: VocabularyFilter;
  onSearched: (search: WordSearch) => void;
}

export function WordSearchField({ filter, onSearched }: Props): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const { data, isError, isPlaceholderData, refetch } = useWordSearch(
    filter,
    query,
  );

  useLayoutEffect(() => {
    if (!isPlaceholderData) {
      onSearched({ query, data, isError, refetch });
    }
  }, [query, data, isError, isPlaceholderData, refetch, onSearched]);

  return (
    <SearchField
      label={t('study.words.search')}
      placeholder={t('study.words.searchHint')}
      onSearch={setQuery}
    />
  );
}
