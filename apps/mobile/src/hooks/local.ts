/** The two hooks that every read and write of the local database is built on. */
import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Db } from '../db/orm';
import type { Transaction } from '../db/transaction';
import type { Learner } from '../services/learner';
import { useLearner } from '../store/learner';
import { tablesOfQuery } from '../store/queries';

export type Query<T> = UseQueryResult<T>;
export type Mutation<Input = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

/** It gives null, never undefined, for what is not there. */
export type Read<T> = (db: Db, learner: Learner) => Promise<T>;

/** Runs a query's read, and notes the tables that it depends on. */
export function readLocal<T>(
  learner: Learner,
  {
    client,
    queryKey,
    signal,
  }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
  read: Read<T>,
): Promise<T> {
  const query = client.getQueryCache().get(hashKey(queryKey));
  const tables = new Set<string>();
  return learner.database.read(db => {
    // A read that a newer one has replaced need not hold up the queue.
    if (signal.aborted || !query) {
      throw new Error('The query is no longer wanted');
    }
    tablesOfQuery.set(query, tables);
    return read(db, learner);
  }, tables);
}

export function localQuery<T>(
  learner: Learner,
  queryKey: QueryKey,
  read: Read<T>,
): UseQueryOptions<T> {
  return { queryKey, queryFn: context => readLocal(learner, context, read) };
}

interface Options {
  enabled?: boolean;
  /** Shows the last key's data while a new key loads, as a search should. */
  keepPrevious?: boolean;
}

/** Runs again by itself whenever a table that it read is written, once its screen is in front. */
export function useLocalQuery<T>(
  key: QueryKey,
  read: Read<T>,
  { enabled = true, keepPrevious }: Options = {},
): Query<T> {
  return useQuery<T>({
    ...localQuery(useLearner(), key, read),
    enabled: useIsFocused() && enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Readies `useLocalQuery`. It never fails: whoever shows the data reports that. */
export function usePrefetch(): <T>(
  key: QueryKey,
  read: Read<T>,
) => Promise<void> {
  const learner = useLearner();
  const client = useQueryClient();
  return (key, read) => client.prefetchQuery(localQuery(learner, key, read));
}

/** One transaction. A failure shows a toast. */
export function useLocalMutation<Input = void, Result = void>(
  write: (tx: Transaction, input: Input, learner: Learner) => Promise<Result>,
): Mutation<Input, Result> {
  const learner = useLearner();
  return useMutation({
    mutationFn: (input: Input) =>
      learner.database.write(tx => write(tx, input, learner)),
  });
}
