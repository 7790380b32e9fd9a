/** A list read from the local database a page at a time, so that opening it costs the same however long it is. */
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import type { Db } from '../db/orm';
import type { Page } from '../db/page';
import type { Learner } from '../services/learner';
import { useLearner } from '../store/learner';
import { readLocal } from './local';

const PAGE_SIZE = 40;

export interface PagedQuery<Item> {
  /** The pages read so far, joined. */
  data: Item[] | undefined;
  isError: boolean;
  refetch(): void;
  readMore(): void;
}

function joinPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/** Refreshes as `useLocalQuery` does, and shows the last key's items while a new key loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  read: (db: Db, page: Page, learner: Learner) => Promise<Item[]>,
): PagedQuery<Item> {
  const learner = useLearner();
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: context =>
        readLocal(learner, context, db =>
          read(db, { offset: context.pageParam, limit: PAGE_SIZE }, learner),
        ),
      initialPageParam: 0,
      getNextPageParam: (last: Item[], _pages, offset) =>
        last.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
      select: joinPages<Item>,
      placeholderData: keepPreviousData,
      enabled: useIsFocused(),
    });

  async function readMore(): Promise<void> {
    if (hasNextPage) {
      // A refresh under way is awaited in place of the page: cancelling it would leave earlier pages out of date.
      const after = await fetchNextPage({ cancelRefetch: false });
      if (after.hasNextPage && after.data?.length === data?.length) {
        await fetchNextPage({ cancelRefetch: false });
      }
    }
  }
  return { data, isError, refetch, readMore };
}
