/** Which of the library's texts are showing, and in what order. */
import { useMemo, useState } from 'react';

import type { TextSummary } from '../../hooks/reading/reading';
import { createSearch, sortTexts, tagsOf } from '../../lib/library/listing';
import { recommend } from '../../lib/library/recommendation';
import { usePreferences } from '../../store/preferences';

export const libraryTabs = ['all', 'recommended'] as const;
type Tab = (typeof libraryTabs)[number];

export interface Listing {
  /** How many the tab holds before the search and the tag narrow it. */
  total: number;
  tab: Tab;
  tags: string[];
  tag: string | null;
  setTab(tab: Tab): void;
  setTag(tag: string | null): void;
}

/** Don't defer `query`: FlashList changes its layout while rendering, so an interrupted render breaks it. */
export function useListing(
  texts: TextSummary[],
  query: string,
): Listing & { shown: TextSummary[] } {
  const [{ librarySort }] = usePreferences();
  const [tab, setTab] = useState<Tab>('all');
  const [chosenTag, setTag] = useState<string | null>(null);

  const tags = useMemo(() => tagsOf(texts), [texts]);
  // A tag goes when its last text does.
  const tag = tags.find(other => other === chosenTag) ?? null;
  const ordered = useMemo(
    () =>
      tab === 'all'
        ? sortTexts(texts, librarySort)
        : recommend(sortTexts(texts, 'recent')),
    [texts, tab, librarySort],
  );
  const search = useMemo(() => createSearch(ordered), [ordered]);
  const shown = useMemo(
    () => search(query).filter(text => tag === null || text.tags.includes(tag)),
    [search, query, tag],
  );
  return { shown, total: ordered.length, tab, tags, tag, setTab, setTag };
}
