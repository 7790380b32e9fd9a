/** Bookmarks of words, sentences and texts. */
import { limits, type Payload } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import { derivedId } from '../lib/ids';
import type { Db } from './orm';
import { bookmarks } from './schema/notebook';
import type { Transaction } from './transaction';

export type BookmarkTarget = Omit<Payload<'bookmarks'>, 'createdAt'>;

function bookmarkId({ kind, targetId }: BookmarkTarget): string {
  return derivedId('bookmarks', kind, targetId);
}

export async function isBookmarked(
  db: Db,
  target: BookmarkTarget,
): Promise<boolean> {
  return (await db.$count(bookmarks, eq(bookmarks.id, bookmarkId(target)))) > 0;
}

export function setBookmarked(
  tx: Transaction,
  target: BookmarkTarget,
  bookmarked: boolean,
): Promise<void> {
  const snippet = [...target.snippet].slice(0, limits.snippetLength).join('');
  const payload = bookmarked
    ? { ...target, snippet, createdAt: tx.now.toISOString() }
    : null;
  return tx.save('bookmarks', [{ rowId: bookmarkId(target), payload }]);
}
