/** All of the learner's notes, with their search and folders. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components';
import { useNotes, useNoteSearch } from '../../hooks/notebook/notes';
import { useT } from '../../i18n/wording';
import { FolderBar, type FolderChoice } from './components/FolderBar';
import { NoteList } from './components/NoteList';

export function NotesPane(choice: FolderChoice): ReactNode {
  const t = useT();
  const folder = choice.chosen?.name;
  const { query, onSearch } = useNoteSearch(folder);
  const { data: notes } = useNotes({ query: '' });
  const hasControls =
    query !== '' || choice.folders.length > 0 || notes?.length !== 0;
  return (
    <>
      {hasControls && (
        <>
          <View className="px-4 pb-1 pt-3">
            <SearchField label={t('notes.search')} onSearch={onSearch} />
          </View>
          <FolderBar {...choice} />
        </>
      )}
      <NoteList folder={folder} query={query} />
    </>
  );
}
