/** Moves or deletes a note from its row. */
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { MenuSheet, useConfirmDeletion, useSheets } from '../../../components';
import {
  useDeleteNote,
  useMoveNote,
  type NoteSummary,
} from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { FolderPickerSheet } from './FolderPickerSheet';

export function NoteMenu({
  note,
  name,
}: {
  note: NoteSummary;
  name: string;
}): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const confirmDeletion = useConfirmDeletion();
  const moving = useMoveNote(note.id);
  const deleting = useDeleteNote(note.id);

  return (
    <MenuSheet
      title={name}
      items={[
        {
          icon: FolderInput,
          title: t('notes.folders.move'),
          onPress: () =>
            sheets.show(
              <FolderPickerSheet
                chosen={note.folder}
                onChoose={moving.mutate}
              />,
            ),
        },
        {
          icon: Trash,
          title: t('notes.delete.action'),
          destructive: true,
          onPress: async () =>
            (await confirmDeletion(
              t('notes.delete', { returnObjects: true }),
            )) && deleting.mutate(),
        },
      ]}
    />
  );
}
