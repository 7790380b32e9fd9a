/** All of the learner's notes, with their search and folders. */
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components';
import { useNotes } from '../../hooks/notebook/notes';
import { useT } from '../../i18n/wording';
import { FolderBar, type FolderChoice } from './components/FolderBar';
import { NoteList } from './components/NoteList';

export function NotesPane(choice: FolderChoice): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const { data: notes } = useNotes({ query: '' });
  const hasControls =
    query !== '' || choice.folders.length > 0 || notes?.length !== 0;
  return (
    <>
      {hasControls && (
        <>
          <View className="px-4 pb-1 pt-3">
            <SearchField label={t('notes.search')} onSearch={setQuery} />
          </View>
          <FolderBar {...choice} />
        </>
      )}
      <NoteList folder={choice.chosen?.name} query={query} />
    </>
  );
}
