/** The menu item that bookmarks something, or takes its bookmark away. */
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';

import { useShowToast, type MenuItem } from '../../components';
import {
  useBookmark,
  type BookmarkTarget,
} from '../../hooks/notebook/bookmarks';
import { useT } from '../../i18n/wording';

export function useBookmarkItem(
  title: string,
  target: BookmarkTarget,
): MenuItem {
  const t = useT();
  const showToast = useShowToast();
  const { bookmarked, toggle } = useBookmark(target);
  return {
    icon: bookmarked ? BookmarkX : Bookmark,
    title: bookmarked ? t('reader.menu.removeBookmark') : title,
    onPress() {
      toggle();
      showToast(t(bookmarked ? 'reader.bookmarkRemoved' : 'reader.bookmarked'));
    },
  };
}
