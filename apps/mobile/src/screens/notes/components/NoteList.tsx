/** The notes that pass a filter, or why there are none. */
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, List, Loaded } from '../../../components';
import { useNotes, type NoteFilter } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { NoteRow } from './NoteRow';

export function NoteList(filter: NoteFilter): ReactNode {
  const query = useNotes(filter);
  return (
    <Loaded query={query}>
      {notes =>
        notes.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <NoNotes {...filter} />
          </ScrollView>
        ) : (
          <List
            key={filter.folder}
            data={notes}
            query={filter.query}
            keyExtractor={note => note.id}
            renderItem={({ item }) => (
              <NoteRow
                note={item}
                folder={filter.folder}
                textId={filter.textId}
              />
            )}
            onEndReached={query.readMore}
          />
        )
      }
    </Loaded>
  );
}

function NoNotes({ query, folder, textId }: NoteFilter): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  if (query) {
    return (
      <EmptyState
        icon={SearchX}
        {...t('notes.empty.search', { returnObjects: true })}
      />
    );
  }
  const place = textId ? 'text' : folder ? 'folder' : 'all';
  return (
    <EmptyState
      icon={NotebookPen}
      {...t(`notes.empty.${place}`, { returnObjects: true })}
      action={{
        label: t('notes.write'),
        onPress: () => navigation.navigate('Note', { folder, textId }),
      }}
    />
  );
}
