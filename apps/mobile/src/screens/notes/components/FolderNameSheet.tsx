/** Names a new folder, or renames one. */
import { limits } from '@surayomi/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../../components';
import { useNameFolder } from '../../../hooks/notebook/notes';

interface Props {
  oldName?: string;
  onNamed: (name: string) => void;
}

export function FolderNameSheet({ oldName, onNamed }: Props): ReactNode {
  const { t } = useTranslation();
  const naming = useNameFolder(oldName);

  async function save(name: string): Promise<string | void> {
    if (!(await naming.mutateAsync(name))) {
      return t('notes.folders.taken');
    }
    onNamed(name);
  }

  return (
    <NameSheet
      title={t(oldName ? 'notes.folders.rename' : 'notes.folders.new')}
      initialName={oldName}
      maxLength={limits.folderNameLength}
      onSave={save}
    />
  );
}
