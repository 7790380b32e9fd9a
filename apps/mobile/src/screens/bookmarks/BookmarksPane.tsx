/** Bookmarks: the words, sentences and texts kept for later. */
import { useState, type ReactNode } from 'react';

import type { BookmarkKind } from '../../hooks/notebook/bookmarks';
import { BookmarkList } from './components/BookmarkList';
import { KindTabs } from './components/KindTabs';

export function BookmarksPane(): ReactNode {
  const [kind, setKind] = useState<BookmarkKind>('word');
  return (
    <>
      <KindTabs value={kind} onChange={setKind} />
      <BookmarkList key={kind} kind={kind} />
    </>
  );
}
