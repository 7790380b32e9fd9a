/** Bookmarks of words, sentences and texts. */
import type { QueryKey } from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

import {
  countBookmarks,
  isBookmarked,
  readBookmarks,
  setBookmarked,
  type Bookmark,
  type BookmarkCounts,
  type BookmarkKind,
  type BookmarkName,
  type BookmarkTarget,
  type PlacedBookmark,
} from '../../db/notebook/bookmarks';
import { describeWord, type WordInBrief } from '../../lib/words/describeWord';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
  type Read,
} from '../local';
import { usePagedQuery, type PagedQuery } from '../paged';

export type { Bookmark, BookmarkKind, BookmarkTarget };

export interface BookmarkSwitch {
  bookmarked: boolean;
  toggle: () => void;
}

export function bookmarkOf(target: BookmarkName): [QueryKey, Read<boolean>] {
  return [
    ['bookmarks', target.kind, target.targetId],
    db => isBookmarked(db, target),
  ];
}

export function useBookmark(target: BookmarkTarget): BookmarkSwitch {
  const { data: bookmarked = false } = useLocalQuery(...bookmarkOf(target));
  const { mutate } = useLocalMutation<boolean>((tx, wanted) =>
    setBookmarked(tx, target, wanted),
  );
  return { bookmarked, toggle: useLatestCallback(() => mutate(!bookmarked)) };
}

export interface ListedBookmark extends PlacedBookmark {
  /** Only a word has one. */
  brief: WordInBrief | null;
}

export function useBookmarks(kind: BookmarkKind): PagedQuery<ListedBookmark> {
  return usePagedQuery(
    ['bookmarks', 'list', kind],
    async (db, page, { dictionary }) => {
      const placed = await readBookmarks(db, kind, page);
      const words = placed.flatMap(({ bookmark }) => bookmark.word ?? []);
      const entries = await dictionary.entries(words);
      return placed.map(item => {
        const { word } = item.bookmark;
        return {
          ...item,
          brief: word && describeWord(word, entries[words.indexOf(word)]),
        };
      });
    },
  );
}

export function useBookmarkCounts(): Query<BookmarkCounts> {
  return useLocalQuery(['bookmarks', 'counts'], countBookmarks);
}

export function useRemoveBookmark(): Mutation<Bookmark> {
  return useLocalMutation((tx, { id }) => tx.remove('bookmarks', [id]));
}

/** Puts a removed bookmark back in its old place in the list. */
export function useRestoreBookmark(): Mutation<Bookmark> {
  return useLocalMutation((tx, { id, ...payload }) =>
    tx.save('bookmarks', [{ rowId: id, payload }]),
  );
}
