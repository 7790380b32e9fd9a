/** Opens a note or starts one, and starts afresh from each version that sync brings. */
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState, type ReactNode } from 'react';

import { EmptyState, Loaded, Screen, useShowToast } from '../../components';
import { useNote } from '../../hooks/notebook/notes';
import { useT } from '../../i18n/wording';
import { blankNote, type Note } from '../../lib/notebook/note';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/services';
import { NoteEditor } from './components/NoteEditor';

interface Version {
  count: number;
  note: Note;
  isNew: boolean;
}

function firstVersion({
  noteId,
  folder,
  textId,
}: Routes['Note']): Version | null {
  const note = { ...blankNote, folder: folder ?? null, textId: textId ?? null };
  return noteId ? null : { count: 0, note, isNew: true };
}

export function NoteScreen({
  route: { params },
}: ScreenProps<'Note'>): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const { device } = useServices();
  const [noteId] = useState(() => params.noteId ?? device.randomId());
  const [version, setVersion] = useState(() => firstVersion(params));
  const query = useNote(noteId, version === null);

  if (version === null && query.data && !query.isStale) {
    setVersion({ count: 0, note: query.data, isNew: false });
  }

  const replace = useCallback(
    (note: Note) => {
      setVersion(last => ({
        count: (last?.count ?? 0) + 1,
        note,
        isNew: false,
      }));
      showToast(t('notes.updatedElsewhere'));
    },
    [showToast, t],
  );

  return version ? (
    <NoteEditor
      key={version.count}
      opened={{ noteId, ...version }}
      onOutdated={replace}
    />
  ) : (
    <Screen title="">
      <Loaded query={query}>
        {note =>
          note === null && <EmptyState icon={FileX} title={t('notes.gone')} />
        }
      </Loaded>
    </Screen>
  );
}
