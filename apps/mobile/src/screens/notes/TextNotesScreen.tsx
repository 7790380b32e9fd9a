/** The notes that link to one text. */
import type { ReactNode } from 'react';

import { Screen } from '../../components';
import { useNotes } from '../../hooks/notebook/notes';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { NewNoteButton } from './components/NewNoteButton';
import { NoteList } from './components/NoteList';

export function TextNotesScreen({
  route,
}: ScreenProps<'TextNotes'>): ReactNode {
  const t = useT();
  const { textId } = route.params;
  const notes = useNotes({ textId });
  return (
    <Screen
      title={t('notes.onText')}
      actions={<NewNoteButton textId={textId} />}
    >
      <NoteList notes={notes} textId={textId} />
    </Screen>
  );
}
