/** The learner's words: listed, searched, marked together, and each with its sentences. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { useMutation, type QueryKey } from '@tanstack/react-query';

import {
  cardOrders,
  readCards,
  unlistedCard,
  type ListedCard,
} from '../../db/study/cards';
import { searchWords, type FoundWords } from '../../db/study/search';
import { readSentencesWith, type Sentence } from '../../db/study/sentences';
import { withSources } from '../../db/study/sources';
import { withEntries, type ListedWord } from '../../db/study/vocabulary';
import { setWordStatus, type VocabUndo } from '../../db/words/vocab';
import type { CardSort, VocabularyFilter } from '../../lib/review/scope';
import { useLearner } from '../../store/learner';
import {
  useLocalMutation,
  useLocalQuery,
  usePrefetch,
  type Mutation,
  type Query,
  type Read,
} from '../local';
import { usePagedQuery, type PagedQuery } from '../paged';
import { useSearch, type Search } from '../search';

export { MOST_SHOWN } from '../../db/study/search';
export type { FoundWords, ListedCard, ListedWord, Sentence };

export function useVocabulary(
  filter: VocabularyFilter,
  sort: CardSort,
): PagedQuery<ListedWord> {
  return usePagedQuery(
    ['vocabulary', filter, sort],
    async (db, page, { dictionary }) => {
      const selection = { ...page, order: cardOrders[sort] };
      const cards = await readCards(
        db,
        { deck: 'words', ...filter },
        selection,
      );
      return withEntries(dictionary, cards);
    },
  );
}

function wordSearch(
  filter: VocabularyFilter,
  query: string,
): [QueryKey, Read<FoundWords | null>] {
  return [
    ['vocabulary', 'search', query, query && filter],
    async (db, learner) =>
      query === '' ? null : searchWords(db, learner, filter, query),
  ];
}

export interface WordSearch extends Search {
  /** Null while there is no query. */
  found: Query<FoundWords | null>;
}

export function useWordSearch(filter: VocabularyFilter): WordSearch {
  const prefetch = usePrefetch();
  const search = useSearch(query => prefetch(...wordSearch(filter, query)));
  const found = useLocalQuery(...wordSearch(filter, search.query), {
    keepPrevious: true,
  });
  return { ...search, found };
}

/** Reads every word of a filter when asked, however few of them are showing. */
export function useReadAllWords(): Mutation<VocabularyFilter, Word[]> {
  const { database } = useLearner();
  return useMutation({
    mutationFn: filter =>
      database.read<Word[]>(db => readCards(db, { deck: 'words', ...filter })),
  });
}

/** Words that start being learned take their source from `textId`, if they have none. */
export function useMarkWords(
  textId: string | undefined,
): Mutation<{ words: readonly Word[]; status: Status }, VocabUndo> {
  return useLocalMutation(async (tx, { words, status }) =>
    setWordStatus(
      tx,
      status === 'learning' ? await withSources(tx.db, words, textId) : words,
      status,
    ),
  );
}

export function useWordCard(word: Word): Query<ListedCard> {
  return useLocalQuery(
    ['words', word.lemma, word.reading, 'card'],
    async db => {
      const [listed] = await readCards(db, {
        deck: 'chosenWords',
        words: [word],
      });
      return listed ?? unlistedCard(word);
    },
  );
}

export function useSentencesWith(word: Word): PagedQuery<Sentence> {
  return usePagedQuery(
    ['words', word.lemma, word.reading, 'sentences'],
    (db, page) => readSentencesWith(db, word, page),
  );
}
