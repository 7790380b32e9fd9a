/** Finding a word in a text, in any of its forms. */
import type { QueryKey } from '@tanstack/react-query';

import { findIndexes, findMatches, type Match } from '../../db/texts/find';
import { useLocalQuery, type Query } from '../local';
import {
  usePagedQuery,
  usePrefetchPage,
  type PagedQuery,
  type ReadPage,
} from '../paged';
import { useSearch, type Search } from '../search';

export type { Match };

function matchList(textId: string, query: string): [QueryKey, ReadPage<Match>] {
  return [
    ['texts', textId, 'matches', query],
    async (db, page) =>
      query === '' ? [] : findMatches(db, textId, query, page),
  ];
}

export function useFind(
  textId: string,
  firstQuery?: string,
): Search & { matches: PagedQuery<Match> } {
  const prefetch = usePrefetchPage();
  const search = useSearch(
    query => prefetch(...matchList(textId, query)),
    firstQuery,
  );
  return {
    ...search,
    matches: usePagedQuery(...matchList(textId, search.query)),
  };
}

/** The index of every phrase that matches. */
export function useMatchIndexes(
  textId: string,
  query: string,
): Query<number[]> {
  return useLocalQuery(['texts', textId, 'matchIndexes', query], db =>
    findIndexes(db, textId, query),
  );
}
