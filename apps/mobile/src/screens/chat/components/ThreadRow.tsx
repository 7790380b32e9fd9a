/** One conversation in the list. */
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton, Text, useSheets } from '../../../components';
import type { ThreadSummary } from '../../../hooks/ai/chat';
import { useT } from '../../../i18n/wording';
import { shortTime } from '../../../lib/dates';
import { useServices } from '../../../store/services';
import { ThreadMenu } from './ThreadMenu';

export function ThreadRow({ thread }: { thread: ThreadSummary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const { device } = useServices();
  const { id: threadId, title, lastMessage, activeAt } = thread;
  const openMenu = (): void => sheets.show(<ThreadMenu thread={thread} />);

  return (
    <View className="flex-row items-center border-b-hairline border-line pr-1.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ChatThread', { threadId })}
        onLongPress={openMenu}
        className="min-h-14 flex-1 justify-center gap-0.5 py-3 pl-4 pr-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <Text variant="subheading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" tone="ink-faint">
            {shortTime(activeAt, device.now())}
          </Text>
        </View>
        <Text tone="ink-faint" numberOfLines={1}>
          {lastMessage}
        </Text>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={t('chat.actionsFor', { title })}
        onPress={openMenu}
      />
    </View>
  );
}
