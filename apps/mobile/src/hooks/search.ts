/** Search as the learner types. */
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { createQueue } from '../lib/async/queue';

export interface Search {
  /** It changes only once its results are in, so that a keystroke draws the list once. */
  query: string;
  onSearch(typed: string): void;
}

export function useSearch(
  prefetch: (query: string) => Promise<void>,
  first = '',
): Search {
  const [query, setQuery] = useState(first);
  const [inTurn] = useState(createQueue);
  const latest = useRef(query);

  const onSearch = useLatestCallback((typed: string) => {
    latest.current = typed;
    inTurn(async () => {
      // A keystroke that was overtaken while it waited is never searched for.
      if (typed === latest.current) {
        await prefetch(typed);
        setQuery(typed);
      }
    });
  });
  return { query, onSearch };
}
