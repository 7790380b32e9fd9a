/** Chooses a note's folder, or makes one for it. */
import Folder from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';

import {
  Loaded,
  MenuSheet,
  useSheets,
  type MenuItem,
} from '../../../components';
import { useFolders } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { FolderNameSheet } from './FolderNameSheet';

interface Props {
  chosen: string | null;
  onChoose: (folder: string | null) => void;
}

export function FolderPickerSheet({ chosen, onChoose }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const choice = (name: string | null): MenuItem => ({
    icon: name === null ? FolderMinus : Folder,
    title: name ?? t('notes.folders.none'),
    chosen: name === chosen,
    onPress: () => name !== chosen && onChoose(name),
  });
  const newFolder = {
    icon: FolderPlus,
    title: t('notes.folders.new'),
    onPress: () => sheets.show(<FolderNameSheet onNamed={onChoose} />),
  };

  return (
    <Loaded query={useFolders()}>
      {folders => (
        <MenuSheet
          title={t('notes.folders.move')}
          items={[
            choice(null),
            ...folders.map(({ name }) => choice(name)),
            newFolder,
          ]}
        />
      )}
    </Loaded>
  );
}
