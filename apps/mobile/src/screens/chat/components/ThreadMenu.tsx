/** Renames or deletes a conversation. */
import { limits } from '@surayomi/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  MenuSheet,
  NameSheet,
  useConfirmDeletion,
  useSheets,
} from '../../../components';
import { useDeleteThread, useRenameThread } from '../../../hooks/ai/chat';
import { useT } from '../../../i18n/wording';

interface Props {
  thread: { id: string; title: string };
  onDelete?: () => void;
}

export function ThreadMenu({ thread, onDelete }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const confirmDeletion = useConfirmDeletion();
  const renaming = useRenameThread(thread.id);
  const deleting = useDeleteThread(thread.id);

  function rename(): void {
    sheets.show(
      <NameSheet
        title={t('chat.renameTitle')}
        initialName={thread.title}
        maxLength={limits.titleLength}
        onSave={renaming.mutateAsync}
      />,
    );
  }

  async function remove(): Promise<void> {
    const confirmed = await confirmDeletion({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
    });
    if (confirmed) {
      deleting.mutate();
      onDelete?.();
    }
  }

  return (
    <MenuSheet
      title={thread.title}
      items={[
        { icon: Pencil, title: t('common.rename'), onPress: rename },
        {
          icon: Trash,
          title: t('common.delete'),
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
