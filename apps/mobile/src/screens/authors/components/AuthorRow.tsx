/** An author, with the buttons that rename and delete them. */
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  IconButton,
  MessageSheet,
  Row,
  useConfirmDeletion,
  useSheets,
} from '../../../components';
import {
  useDeleteAuthor,
  type ListedAuthor,
} from '../../../hooks/library/authors';
import { useT } from '../../../i18n/wording';
import { AuthorNameSheet } from './AuthorNameSheet';

export function AuthorRow({ author }: { author: ListedAuthor }): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const confirmDeletion = useConfirmDeletion();
  const deleteAuthor = useDeleteAuthor();
  const { id, name, textCount } = author;

  function explainIfUsed(uses: number): void {
    if (uses > 0) {
      sheets.show(
        <MessageSheet
          title={t('authors.inUse.title', { name })}
          message={t('authors.inUse.message', { count: uses })}
          closeLabel={t('authors.inUse.dismiss')}
        />,
      );
    }
  }

  async function askToDelete(): Promise<void> {
    const confirmed = await confirmDeletion({
      title: t('authors.confirmDelete.title', { name }),
      message: t('authors.confirmDelete.message'),
    });
    if (confirmed) {
      // A text of theirs may have synced while the question was open.
      deleteAuthor.mutate(id, { onSuccess: explainIfUsed });
    }
  }

  return (
    <View className="border-b-hairline border-line">
      <Row
        title={name}
        subtitle={t('authors.texts', { count: textCount })}
        trailing={
          <View className="-mr-2.5 flex-row">
            <IconButton
              icon={Pencil}
              tone="ink-faint"
              label={t('authors.renameOne', { name })}
              onPress={() => sheets.show(<AuthorNameSheet author={author} />)}
            />
            <IconButton
              icon={Trash}
              tone="ink-faint"
              label={t('authors.deleteOne', { name })}
              onPress={
                textCount > 0 ? () => explainIfUsed(textCount) : askToDelete
              }
            />
          </View>
        }
      />
    </View>
  );
}
