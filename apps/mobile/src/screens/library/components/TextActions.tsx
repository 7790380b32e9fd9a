/** What can be done to a text without opening it. */
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { MenuSheet, useConfirmDeletion } from '../../../components';
import { useDeleteText } from '../../../hooks/library/texts';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';

export function TextActions({ text }: { text: TextSummary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const deleteText = useDeleteText();
  const { id: textId, title } = text;

  async function askToDelete(): Promise<void> {
    const confirmed = await confirmDeletion({
      title: t('library.deleteText.title', { title }),
      message: t('library.deleteText.message'),
    });
    if (confirmed) {
      deleteText.mutate(textId);
    }
  }

  return (
    <MenuSheet
      title={title}
      items={[
        {
          icon: Info,
          title: t('library.menu.details'),
          onPress: () => navigation.navigate('TextForm', { textId }),
        },
        {
          icon: Pencil,
          title: t('library.menu.wording'),
          onPress: () => navigation.navigate('TextEditor', { textId }),
        },
        {
          icon: Trash,
          title: t('library.menu.delete'),
          destructive: true,
          onPress: askToDelete,
        },
      ]}
    />
  );
}
