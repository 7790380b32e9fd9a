/** One conversation: its messages, or a few ways to begin, above the composer. */
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { IconButton, Loaded, Screen, useSheets } from '../../components';
import { useConversation } from '../../hooks/ai/chat';
import { useT } from '../../i18n/wording';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { Starters } from './components/Starters';
import { ThreadMenu } from './components/ThreadMenu';
import { useStandingFailure } from './useStandingFailure';

export function ChatThreadScreen({
  route: { params },
}: ScreenProps<'ChatThread'>): ReactNode {
  return <Thread key={params.threadId ?? params.sentence} {...params} />;
}

function Thread({ threadId, sentence }: Routes['ChatThread']): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const conversation = useConversation(threadId, sentence);
  const { saved, outbox, waiting, hasDraft, edition } = conversation;
  const failure = useStandingFailure(outbox, conversation);
  const thread = saved.data?.thread;
  const isEmpty = !saved.data?.messages.length && waiting.length === 0;
  const quotation = isEmpty && sentence ? `“${sentence}”\n` : '';

  const menu = thread && (
    <IconButton
      icon={Ellipsis}
      label={t('common.more')}
      onPress={() =>
        sheets.show(<ThreadMenu thread={thread} onDelete={navigation.goBack} />)
      }
    />
  );

  return (
    <Screen
      title={saved.data ? (thread?.title ?? t('chat.new')) : ''}
      actions={menu}
    >
      <Loaded query={saved}>
        {({ messages }) => (
          <>
            {isEmpty ? (
              <Starters
                subject={sentence ? 'sentence' : 'practice'}
                offered={!hasDraft}
                onPick={starter => outbox.send(quotation + starter)}
              />
            ) : (
              <MessageList messages={messages} waiting={waiting} />
            )}
            <Composer
              key={`${edition} ${quotation}`}
              outbox={outbox}
              opening={quotation}
              failure={failure}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
