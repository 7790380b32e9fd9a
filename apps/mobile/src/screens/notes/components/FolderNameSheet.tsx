/** Names a new folder, or renames one. */
import { limits } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { NameSheet } from '../../../components';
import { useNameFolder } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';

interface Props {
  oldName?: string;
  onNamed: (name: string) => void;
}

export function FolderNameSheet({ oldName, onNamed }: Props): ReactNode {
  const t = useT();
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
