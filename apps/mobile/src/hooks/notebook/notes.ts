/** Notes and their folders. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  deleteFolder,
  listFolders,
  nameFolder,
  type Folder,
} from '../../db/notebook/folders';
import {
  listNotes,
  moveNote,
  readNote,
  readSearchableNotes,
  type NoteFilter,
  type NoteSummary,
  type SearchableNote,
} from '../../db/notebook/notes';
import type { Note } from '../../lib/notebook/note';
import {
  createNoteDraft,
  type DraftState,
  type NoteDraft,
  type OpenedNote,
} from '../../services/notebook/noteDraft';
import { useLearner } from '../../store/learner';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';
import { usePagedQuery, type PagedQuery } from '../paged';

export type {
  NoteDraft,
  DraftState,
  Folder,
  NoteFilter,
  NoteSummary,
  OpenedNote,
  SearchableNote,
};

export function useNotes(filter: NoteFilter): PagedQuery<NoteSummary> {
  return usePagedQuery(['notes', 'list', filter], (db, page) =>
    listNotes(db, filter, page),
  );
}

/** Every note, so that no keystroke of a search waits for the database. */
export function useSearchableNotes(enabled: boolean): Query<SearchableNote[]> {
  return useLocalQuery(['notes', 'searchable'], readSearchableNotes, {
    enabled,
  });
}

/** Null if there is no such note. */
export function useNote(noteId: string, enabled: boolean): Query<Note | null> {
  return useLocalQuery(['notes', 'one', noteId], db => readNote(db, noteId), {
    enabled,
  });
}

/** The draft lasts as long as the caller, and is saved when either the caller or the app goes. */
export function useNoteDraft(opened: OpenedNote): [NoteDraft, DraftState] {
  const learner = useLearner();
  const [draft] = useState(() => createNoteDraft(learner, opened));

  useEffect(() => {
    const appState = AppState.addEventListener('change', draft.flush);
    return () => {
      appState.remove();
      draft.flush();
    };
  }, [draft]);

  return [draft, useSyncExternalStore(draft.subscribe, draft.state)];
}

export function useDeleteDraft(draft: NoteDraft): Mutation {
  return useMutation({ mutationFn: draft.remove });
}

export function useDeleteNote(noteId: string): Mutation {
  return useLocalMutation(tx => tx.remove('notes', [noteId]));
}

export function useMoveNote(noteId: string): Mutation<string | null> {
  return useLocalMutation((tx, folder) => moveNote(tx, noteId, folder));
}

export function useFolders(): Query<Folder[]> {
  return useLocalQuery(['folders'], listFolders);
}

/** Renames `oldName`, or adds a folder. False if another has the name. */
export function useNameFolder(oldName?: string): Mutation<string, boolean> {
  return useLocalMutation((tx, name) => nameFolder(tx, name, oldName));
}

export function useDeleteFolder(name: string): Mutation {
  return useLocalMutation(tx => deleteFolder(tx, name));
}
