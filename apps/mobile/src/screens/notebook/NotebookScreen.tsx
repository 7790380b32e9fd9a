/** The Notebook tab: Notes and Bookmarks. */
import { useState, type ReactNode } from 'react';

import { Screen, Tabs } from '../../components';
import { useFolders } from '../../hooks/notebook/notes';
import { useT } from '../../i18n/wording';
import { BookmarksPane } from '../bookmarks/BookmarksPane';
import { NewNoteButton } from '../notes/components/NewNoteButton';
import { NotesPane } from '../notes/NotesPane';

const tabs = ['notes', 'bookmarks'] as const;

export function NotebookScreen(): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<(typeof tabs)[number]>('notes');
  const [folderName, setFolderName] = useState<string>();
  const { data: folders = [] } = useFolders();
  const chosen = folders.find(folder => folder.name === folderName);

  return (
    <Screen
      title={t('common.tabs.notebook')}
      actions={tab === 'notes' && <NewNoteButton folder={chosen?.name} />}
    >
      <Tabs
        options={tabs.map(value => ({
          value,
          label: t(`notes.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'notes' ? (
        <NotesPane folders={folders} chosen={chosen} onChoose={setFolderName} />
      ) : (
        <BookmarksPane />
      )}
    </Screen>
  );
}
