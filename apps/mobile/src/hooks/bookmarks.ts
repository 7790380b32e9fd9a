/** Bookmarks of words, sentences and texts. */
import {
  isBookmarked,
  setBookmarked,
  type BookmarkTarget,
} from '../db/bookmarks';
import { useLocalMutation, useLocalQuery } from './local';

export type { BookmarkTarget };

export interface BookmarkSwitch {
  bookmarked: boolean;
  toggle: () => void;
}

export function useBookmark(target: BookmarkTarget): BookmarkSwitch {
  const { data: bookmarked = false } = useLocalQuery(
    ['bookmarks', target.kind, target.targetId],
    db => isBookmarked(db, target),
  );
  const { mutate } = useLocalMutation<boolean>((tx, wanted) =>
    setBookmarked(tx, target, wanted),
  );
  return { bookmarked, toggle: () => mutate(!bookmarked) };
}
