/** The Chat tab: the learner's conversations, the most recently used first. */
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import { EmptyState, IconButton, List, Loaded, Screen } from '../../components';
import { useThreads } from '../../hooks/ai/chat';
import { useT } from '../../i18n/wording';
import { ThreadRow } from './components/ThreadRow';

export function ChatScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useThreads();
  const start = {
    icon: SquarePen,
    label: t('chat.new'),
    onPress: () => navigation.navigate('ChatThread', {}),
  };

  return (
    <Screen
      title={t('chat.title')}
      actions={query.data?.length ? <IconButton tone="ink" {...start} /> : null}
    >
      <Loaded query={query}>
        {threads =>
          threads.length === 0 ? (
            <EmptyState
              icon={MessagesSquare}
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
              action={start}
            />
          ) : (
            <List
              data={threads}
              keyExtractor={thread => thread.id}
              renderItem={({ item }) => <ThreadRow thread={item} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
