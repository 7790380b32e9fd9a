/** The best few of a search's own words and of the dictionary's, so that neither buries the other. */
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  MOST_SHOWN,
  type FoundWords,
  type ListedWord,
  type WordSearch,
} from '../../hooks/study/vocabulary';
import { wordName } from '../../lib/ids';
import type { Selection } from './useSelection';

/** A section with fewer leaves its places to the other. */
const FEW = 3;

export type Section = keyof FoundWords;
const sections: Section[] = ['own', 'others'];

export interface Heading {
  section: Section;
  hasMore: boolean;
  /** It shows as many as a search gives, and more may match. */
  atLimit: boolean;
}

interface Shortlist {
  /** Missing while there is no query. */
  items?: (Heading | ListedWord)[];
  /** Shows a whole section, until the query changes. */
  unfold(section: Section): void;
}

export function useShortlist(
  { query, found: { data: found } }: WordSearch,
  ticked: Selection['ticked'],
): Shortlist {
  const [unfoldedFor, setUnfoldedFor] = useState({ own: '', others: '' });
  const unfold = useLatestCallback((section: Section) =>
    setUnfoldedFor({ ...unfoldedFor, [section]: query }),
  );

  const items = useMemo(
    () =>
      found
        ? sections.flatMap((section, at) => {
            const words = found[section];
            const places = Math.max(
              FEW,
              2 * FEW - found[sections[1 - at]].length,
            );
            // "Select all" must leave no ticked word out of sight.
            const whole =
              unfoldedFor[section] === query ||
              (ticked &&
                words.slice(places).some(word => ticked.has(wordName(word))));
            const shown = whole ? words : words.slice(0, places);
            const hasMore = shown.length < words.length;
            const atLimit = shown.length === MOST_SHOWN;
            return shown.length > 0
              ? [{ section, hasMore, atLimit }, ...shown]
              : [];
          })
        : undefined,
    [found, query, ticked, unfoldedFor],
  );
  return { items, unfold };
}
