/** A list read from the local database a page at a time, so that opening it costs the same however long it is. */
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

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

export type ReadPage<Item> = (
  db: Db,
  page: Page,
  learner: Learner,
) => Promise<Item[]>;

type PagedOptions<Item> = Pick<
  UseInfiniteQueryOptions<Item[], Error, Item[], QueryKey, number>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

function pagedQuery<Item>(
  learner: Learner,
  queryKey: QueryKey,
  read: ReadPage<Item>,
): PagedOptions<Item> {
  return {
    queryKey,
    queryFn: context =>
      readLocal(learner, context, db =>
        read(db, { offset: context.pageParam, limit: PAGE_SIZE }, learner),
      ),
    initialPageParam: 0,
    getNextPageParam: (last, _pages, offset) =>
      last.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
  };
}

/** Readies the first page of `usePagedQuery`. It never fails. */
export function usePrefetchPage(): <Item>(
  key: QueryKey,
  read: ReadPage<Item>,
) => Promise<void> {
  const learner = useLearner();
  const client = useQueryClient();
  return (key, read) =>
    client.prefetchInfiniteQuery(pagedQuery(learner, key, read));
}

/** Refreshes as `useLocalQuery` does, and shows the last key's items while a new key loads. */
export function usePagedQuery<Item>(
  key: QueryKey,
  read: ReadPage<Item>,
): PagedQuery<Item> {
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...pagedQuery(useLearner(), key, read),
      select: joinPages<Item>,
      placeholderData: keepPreviousData,
      enabled: useIsFocused(),
    });

  const readMore = useLatestCallback(async () => {
    if (hasNextPage) {
      // A refresh under way is awaited in place of the page: cancelling it would leave earlier pages out of date.
      const after = await fetchNextPage({ cancelRefetch: false });
      if (after.hasNextPage && after.data?.length === data?.length) {
        await fetchNextPage({ cancelRefetch: false });
      }
    }
  });
  return { data, isError, refetch, readMore };
}
