/** A bookmarked sentence over its text's title, or a bookmarked text over its author. */
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components';
import type { ListedBookmark } from '../../../hooks/notebook/bookmarks';
import { useT } from '../../../i18n/wording';

interface Props {
  item: ListedBookmark;
  action: ReactNode;
  onPress?: () => void;
}

export function PassageRow({ item, action, onPress }: Props): ReactNode {
  const isText = item.bookmark.kind === 'text';
  const current = isText ? item.textTitle : item.phraseContent;
  const caption = useCaption(item);
  return (
    <View className="mx-4 flex-row items-center border-b-hairline border-line">
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={onPress}
        className="min-h-16 flex-1 justify-center gap-1 py-3 pr-1 active:opacity-60"
      >
        <Text
          variant={isText ? 'subheading' : 'prose'}
          // The snippet is shown whole when it is all that is left.
          numberOfLines={current === null ? undefined : 3}
        >
          {current ?? item.bookmark.snippet}
        </Text>
        {caption !== null && (
          <Text variant="caption" tone="ink-faint" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Pressable>
      {action}
    </View>
  );
}

function useCaption({
  bookmark,
  textTitle,
  authorName,
  phraseContent,
}: ListedBookmark): string | null {
  const t = useT();
  if (textTitle === null) {
    return t('bookmarks.textGone');
  }
  if (bookmark.kind === 'text') {
    return authorName;
  }
  return phraseContent === null
    ? t('bookmarks.phraseGone', { title: textTitle })
    : textTitle;
}
