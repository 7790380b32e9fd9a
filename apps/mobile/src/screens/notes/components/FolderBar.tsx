/** The folders as chips, and what can be done with the chosen one. */
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Chip,
  ChipStrip,
  IconButton,
  Text,
  useConfirmDeletion,
  useSheets,
} from '../../../components';
import { useDeleteFolder, type Folder } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { FolderNameSheet } from './FolderNameSheet';

export interface FolderChoice {
  folders: Folder[];
  chosen: Folder | undefined;
  onChoose: (name: string | undefined) => void;
}

export const FolderBar = memo(function FolderBar({
  folders,
  chosen,
  onChoose,
}: FolderChoice): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const newFolder = {
    label: t('notes.folders.new'),
    onPress: () => sheets.show(<FolderNameSheet onNamed={onChoose} />),
  };

  if (folders.length === 0) {
    return (
      <ChipStrip>
        <Chip trailingIcon={FolderPlus} {...newFolder} />
      </ChipStrip>
    );
  }
  return (
    <>
      <View className="flex-row items-center pr-1.5">
        <View className="flex-1">
          <ChipStrip>
            {[undefined, ...folders.map(folder => folder.name)].map(name => (
              <Chip
                key={name ?? ''}
                label={name ?? t('common.all')}
                selected={name === chosen?.name}
                onPress={() => onChoose(name)}
              />
            ))}
          </ChipStrip>
        </View>
        <IconButton icon={FolderPlus} {...newFolder} />
      </View>
      {chosen && <FolderActions folder={chosen} onRenamed={onChoose} />}
    </>
  );
});

interface ActionsProps {
  folder: Folder;
  onRenamed: (name: string) => void;
}

function FolderActions({
  folder: { name, noteCount },
  onRenamed,
}: ActionsProps): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const confirmDeletion = useConfirmDeletion();
  const deleting = useDeleteFolder(name);

  async function remove(): Promise<void> {
    const question = {
      title: t('notes.folders.deleteTitle', { name }),
      message: t('notes.folders.deleteMessage'),
    };
    if (noteCount === 0 || (await confirmDeletion(question))) {
      deleting.mutate();
    }
  }

  return (
    <View className="flex-row items-center border-b-hairline border-line pl-4 pr-1.5">
      <Text variant="footnote" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Text variant="caption" tone="ink-faint" className="grow px-2">
        {t('notes.count', { count: noteCount })}
      </Text>
      <IconButton
        icon={Pencil}
        label={t('notes.folders.rename')}
        onPress={() =>
          sheets.show(<FolderNameSheet oldName={name} onNamed={onRenamed} />)
        }
      />
      <IconButton
        icon={Trash}
        label={t('notes.folders.delete')}
        onPress={remove}
      />
    </View>
  );
}
