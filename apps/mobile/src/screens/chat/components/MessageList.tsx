/** The messages of a conversation, with those that still wait for a reply at the end. */
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '../../../hooks/ai/chat';
import { useT } from '../../../i18n/wording';
import { Waiting } from '../../assistant/components/Waiting';
import { LearnerMessage } from './LearnerMessage';
import { Reply } from './Reply';
import { useLatestExchange } from './useLatestExchange';

type Item = Pick<ChatMessage, 'role' | 'content' | 'corrections'>;

const fromTheEnd = { startRenderingFromBottom: true };

function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
  return item.role === 'user' ? (
    <LearnerMessage content={item.content} corrections={item.corrections} />
  ) : (
    <Reply content={item.content} />
  );
}

interface Props {
  messages: readonly ChatMessage[];
  waiting: readonly string[];
}

export function MessageList({ messages, waiting }: Props): ReactNode {
  const t = useT();
  const items = useMemo(
    () => [
      ...messages,
      ...waiting.map((content): Item => ({
        role: 'user',
        content,
        corrections: null,
      })),
    ],
    [messages, waiting],
  );
  const list = useRef<FlashListRef<Item>>(null);
  const following = useLatestExchange(
    list,
    items.map(item => item.role).lastIndexOf('user'),
    waiting.length,
  );

  return (
    <FlashList
      ref={list}
      {...following}
      testID="messages"
      data={items}
      keyExtractor={(_item, index) => `${index}`}
      getItemType={item => item.role}
      renderItem={renderItem}
      maintainVisibleContentPosition={fromTheEnd}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <View className="min-h-2 px-4">
          {waiting.length > 0 && <Waiting label={t('chat.replying')} />}
        </View>
      }
    />
  );
}
