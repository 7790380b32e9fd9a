/** Finding a word in a text, in any of its forms. */
import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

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

interface Finding extends Search {
  matches: PagedQuery<Match>;
  /** The match that the list starts at: `fromMatch` until the query changes, and then the first. */
  opensAt: number;
}

/** The first page of `firstQuery` is longer by `fromMatch`, so that its list can open there. */
export function useFind(
  textId: string,
  firstQuery?: string,
  fromMatch = 0,
): Finding {
  const [opensAt, setOpensAt] = useState(fromMatch);

  function matchList(query: string): [QueryKey, ReadPage<Match>] {
    const extra = query === firstQuery ? opensAt : 0;
    return [
      ['texts', textId, 'matches', query, extra],
      async (db, { offset, limit }) => {
        const page =
          offset === 0
            ? { offset, limit: limit + extra }
            : { offset: offset + extra, limit };
        return query === '' ? [] : findMatches(db, textId, query, page);
      },
    ];
  }

  const prefetch = usePrefetchPage();
  const search = useSearch(query => prefetch(...matchList(query)), firstQuery);
  if (opensAt > 0 && search.query !== firstQuery) {
    setOpensAt(0);
  }
  const matches = usePagedQuery(...matchList(search.query));
  return { ...search, matches, opensAt };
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
