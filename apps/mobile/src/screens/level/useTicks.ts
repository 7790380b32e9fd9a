/** Which entries of a list are ticked. All are, to begin with. */
import { useCallback, useState } from 'react';

import type { DictEntry } from '../../hooks/reading/lookup';

export interface Ticks {
  unticked: ReadonlySet<number>;
  toggle(entry: DictEntry): void;
  untickOnly(entries: readonly DictEntry[]): void;
}

export function useTicks(): Ticks {
  const [unticked, setUnticked] = useState<Ticks['unticked']>(new Set());
  const toggle = useCallback(({ id }: DictEntry) => {
    setUnticked(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  return {
    unticked,
    toggle,
    untickOnly: entries => setUnticked(new Set(entries.map(({ id }) => id))),
  };
}
