/** TanStack Query, set up for data that lives on the device. */
import {
  MutationCache,
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

// By default results wait for a timer, which lets a frame go by without them.
notifyManager.setScheduler(queueMicrotask);

/** Short, so that memory stays level through a novel. Reading again is cheap. */
const KEEP_UNUSED_MS = 5000;

/** The tables that each cached query read when it last ran. */
export const tablesOfQuery = new WeakMap<object, Set<string>>();

export function refreshQueriesOf(
  client: QueryClient,
  written: ReadonlySet<string>,
): void {
  client.invalidateQueries({
    predicate: query =>
      [...written].some(table => tablesOfQuery.get(query)?.has(table)),
  });
}

function createClient(onSaveFailed: () => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: KEEP_UNUSED_MS,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(_error, _input, _context, mutation) {
        if (!mutation.meta?.showsOwnError) {
          onSaveFailed();
        }
      },
    }),
  });
}

interface Props {
  /** Called when a mutation fails, unless it has `meta: { showsOwnError: true }`. */
  onSaveFailed: () => void;
  children: ReactNode;
}

export function QueryProvider({ onSaveFailed, children }: Props): ReactNode {
  const [client] = useState(() => createClient(onSaveFailed));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
