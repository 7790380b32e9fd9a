/** The best few of a search's own words and of the dictionary's, so that neither buries the other. */
import { useState } from 'react';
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

export interface Heading {
  section: Section;
  hasMore: boolean;
  /** It shows as many as a search gives, and more may match. */
  atLimit: boolean;
}

interface Shortlist {
  items: (Heading | ListedWord)[];
  /** Shows a whole section, until the query changes. */
  unfold(section: Section): void;
}

export function useShortlist(
  search: WordSearch,
  ticked: Selection['ticked'],
): Shortlist {
  const found = search.found.data ?? { own: [], others: [] };
  const [unfoldedFor, setUnfoldedFor] = useState({ own: '', others: '' });
  const unfold = useLatestCallback((section: Section) =>
    setUnfoldedFor({ ...unfoldedFor, [section]: search.query }),
  );

  function itemsOf(section: Section, other: Section): Shortlist['items'] {
    const words = found[section];
    const places = Math.max(FEW, 2 * FEW - found[other].length);
    // "Select all" must leave no ticked word out of sight.
    const whole =
      unfoldedFor[section] === search.query ||
      words.slice(places).some(word => ticked?.has(wordName(word)));
    const shown = whole ? words : words.slice(0, places);
    const heading = {
      section,
      hasMore: shown.length < words.length,
      atLimit: shown.length === MOST_SHOWN,
    };
    return shown.length > 0 ? [heading, ...shown] : [];
  }

  return {
    items: [...itemsOf('own', 'others'), ...itemsOf('others', 'own')],
    unfold,
  };
}
