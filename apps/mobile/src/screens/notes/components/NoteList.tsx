/** The notes that pass a filter, or why there are none. */
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  EmptyState,
  Loaded,
  ResultList,
  type Loadable,
  type Slot,
} from '../../../components';
import type { NoteFilter, NoteSummary } from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import { NoteRow } from './NoteRow';

interface Narrowing extends NoteFilter {
  query?: string;
}

interface Props extends Narrowing {
  notes: Loadable<NoteSummary[]> & { readMore?: () => void };
}

export function NoteList({ notes, ...filter }: Props): ReactNode {
  const { folder, textId } = filter;
  const renderSlot = useCallback(
    (slot: Slot<NoteSummary>) => (
      <NoteRow slot={slot} folder={folder} textId={textId} />
    ),
    [folder, textId],
  );
  return (
    <Loaded query={notes}>
      {shown =>
        shown.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <NoNotes {...filter} />
          </ScrollView>
        ) : (
          <ResultList
            key={folder}
            items={shown}
            query={filter.query}
            renderSlot={renderSlot}
            onEndReached={notes.readMore}
          />
        )
      }
    </Loaded>
  );
}

function NoNotes({ query, folder, textId }: Narrowing): ReactNode {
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
