/** The bookmarks of one kind, or how to make the first. */
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, List, Loaded, useShowToast } from '../../../components';
import {
  useBookmarks,
  useRemoveBookmark,
  useRestoreBookmark,
  type Bookmark,
  type BookmarkKind,
} from '../../../hooks/notebook/bookmarks';
import { useT } from '../../../i18n/wording';
import { BookmarkedRow } from './BookmarkedRow';

export function BookmarkList({ kind }: { kind: BookmarkKind }): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const query = useBookmarks(kind);
  const { mutate: remove, isError: failed } = useRemoveBookmark();
  const { mutate: restore } = useRestoreBookmark();

  function removeWithUndo(bookmark: Bookmark): void {
    const undo = { label: t('common.undo'), onPress: () => restore(bookmark) };
    remove(bookmark, {
      onSuccess: () => showToast(t('reader.bookmarkRemoved'), undo),
    });
  }

  return (
    <Loaded query={query}>
      {items =>
        items.length === 0 ? (
          <ScrollView contentContainerClassName="grow">
            <EmptyState
              icon={BookmarkIcon}
              {...t(`bookmarks.empty.${kind}`, { returnObjects: true })}
            />
          </ScrollView>
        ) : (
          <List
            data={items}
            keyExtractor={item => item.bookmark.id}
            renderItem={({ item }) => (
              <BookmarkedRow
                // A row that was swiped away comes back if removing it fails.
                key={`${item.bookmark.id} ${failed}`}
                item={item}
                onRemove={() => removeWithUndo(item.bookmark)}
              />
            )}
            onEndReached={query.readMore}
          />
        )
      }
    </Loaded>
  );
}
