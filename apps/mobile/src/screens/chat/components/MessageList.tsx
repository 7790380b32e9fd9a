/** The messages of a conversation, with those that still wait for a reply at the end. */
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { ChatMessage } from '../../../hooks/chat';
import { Waiting } from '../../assistant/components/Waiting';
import { LearnerMessage } from './LearnerMessage';
import { Reply } from './Reply';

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
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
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

  const countAtFirst = useRef(messages.length);
  useEffect(() => {
    if (waiting.length > 0) {
      list.current?.scrollToEnd();
    } else if (messages.length > countAtFirst.current) {
      // To the message that was answered, since a long reply would push its corrections out of view.
      list.current?.scrollToIndex({ index: Math.max(0, messages.length - 2) });
    }
  }, [messages.length, waiting.length]);

  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () =>
      list.current?.scrollToEnd(),
    );
    return () => listening.remove();
  }, []);

  return (
    <FlashList
      ref={list}
      testID="messages"
      data={items}
      getItemType={item => item.role}
      renderItem={renderItem}
      maintainVisibleContentPosition={fromTheEnd}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <View className="min-h-2 px-4">
          {waiting.length > 0 && <Waiting label={t('ai.chat.replying')} />}
        </View>
      }
    />
  );
}
