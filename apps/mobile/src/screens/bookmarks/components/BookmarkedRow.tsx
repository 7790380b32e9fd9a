/** One bookmark. A tap opens its source, and a swipe or its ribbon removes it. */
import { useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, SwipeToRemove, WordRow } from '../../../components';
import type { ListedBookmark } from '../../../hooks/notebook/bookmarks';
import { useT } from '../../../i18n/wording';
import { PassageRow } from './PassageRow';

interface Props {
  item: ListedBookmark;
  onRemove: () => void;
}

export function BookmarkedRow({ item, onRemove }: Props): ReactNode {
  const t = useT();
  const openSource = useOpenSource(item);
  const swiping = useRef(false);
  const open = openSource && (() => !swiping.current && openSource());
  const { bookmark, brief, textTitle } = item;
  const ribbon = (
    <IconButton
      icon={BookmarkIcon}
      tone="amber-line"
      fill="amber"
      label={t('bookmarks.remove', { name: bookmark.snippet })}
      onPress={onRemove}
    />
  );
  const source =
    bookmark.textId === null
      ? undefined
      : (textTitle ?? t('bookmarks.textGone'));
  return (
    <SwipeToRemove
      onRemove={onRemove}
      onSwiping={now => (swiping.current = now)}
    >
      <View testID="bookmark-row">
        {brief ? (
          <WordRow
            {...brief}
            tile="none"
            caption={source}
            action={ribbon}
            onPress={open}
          />
        ) : (
          <PassageRow item={item} action={ribbon} onPress={open} />
        )}
      </View>
    </SwipeToRemove>
  );
}

/** Gives nothing when there is nothing left to open. */
function useOpenSource({
  bookmark,
  textTitle,
  phraseContent,
}: ListedBookmark): (() => void) | undefined {
  const navigation = useNavigation();
  const { word, textId, phraseId } = bookmark;
  if (word && phraseContent === null) {
    return () => navigation.navigate('Word', word);
  }
  if (textId !== null && textTitle !== null) {
    return () =>
      navigation.navigate('TextView', {
        textId,
        phraseId: phraseId ?? undefined,
      });
  }
}
