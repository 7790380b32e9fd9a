/** Bookmarks of words, sentences and texts. */
import { limits, type Payload } from '@surayomi/contract';
import { and, count, desc, eq, getTableColumns, inArray } from 'drizzle-orm';

import { derivedId } from '../../lib/ids';
import { firstCharacters } from '../../lib/text/characters';
import type { Db } from '../orm';
import type { Page } from '../page';
import { authors, phrases, texts } from '../schema/library';
import { bookmarks } from '../schema/notebook';
import type { Transaction } from '../transaction';

export type BookmarkTarget = Omit<Payload<'bookmarks'>, 'createdAt'>;
export type BookmarkKind = BookmarkTarget['kind'];
export type Bookmark = typeof bookmarks.$inferSelect;

/** A bookmark with what is left of its source. Each part is null once it has gone. */
export interface PlacedBookmark {
  bookmark: Bookmark;
  textTitle: string | null;
  authorName: string | null;
  phraseContent: string | null;
}

export type BookmarkName = Pick<Bookmark, 'kind' | 'targetId'>;

export function bookmarkId({ kind, targetId }: BookmarkName): string {
  return derivedId('bookmarks', kind, targetId);
}

export function toSnippet(text: string): string {
  return firstCharacters(text, limits.snippetLength);
}

export async function isBookmarked(
  db: Db,
  target: BookmarkName,
): Promise<boolean> {
  return (await db.$count(bookmarks, eq(bookmarks.id, bookmarkId(target)))) > 0;
}

export function setBookmarked(
  tx: Transaction,
  target: BookmarkTarget,
  bookmarked: boolean,
): Promise<void> {
  const snippet = toSnippet(target.snippet);
  const payload = bookmarked
    ? { ...target, snippet, createdAt: tx.now.toISOString() }
    : null;
  return tx.save('bookmarks', [{ rowId: bookmarkId(target), payload }]);
}

/** The newest first. */
export function readBookmarks(
  db: Db,
  kind: BookmarkKind,
  { offset, limit }: Page,
): Promise<PlacedBookmark[]> {
  const newestFirst = [desc(bookmarks.createdAt), bookmarks.id];
  // The page is picked first, so that only its sources are looked up.
  const page = db
    .select({ id: bookmarks.id })
    .from(bookmarks)
    .where(eq(bookmarks.kind, kind))
    .orderBy(...newestFirst)
    .limit(limit)
    .offset(offset);
  return db
    .select({
      bookmark: getTableColumns(bookmarks),
      textTitle: texts.title,
      authorName: authors.name,
      phraseContent: phrases.content,
    })
    .from(bookmarks)
    .leftJoin(texts, eq(texts.id, bookmarks.textId))
    .leftJoin(authors, eq(authors.id, texts.authorId))
    .leftJoin(
      phrases,
      and(eq(phrases.id, bookmarks.phraseId), eq(phrases.textId, texts.id)),
    )
    .where(inArray(bookmarks.id, page))
    .orderBy(...newestFirst);
}

export type BookmarkCounts = Partial<Record<BookmarkKind, number>>;

export async function countBookmarks(db: Db): Promise<BookmarkCounts> {
  const rows = await db
    .select({ kind: bookmarks.kind, total: count() })
    .from(bookmarks)
    .groupBy(bookmarks.kind);
  return Object.fromEntries(rows.map(({ kind, total }) => [kind, total]));
}
