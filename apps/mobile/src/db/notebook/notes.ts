/** Reads and lists notes. */
import { and, desc, eq } from 'drizzle-orm';

import type { Filing, Note } from '../../lib/notebook/note';
import type { Db } from '../orm';
import type { Page } from '../page';
import { syncState } from '../schema/bookkeeping';
import { texts } from '../schema/library';
import { notes } from '../schema/notebook';
import { noteDigests } from '../schema/noteDigests';
import { readRow } from '../synced/readRow';
import type { Transaction } from '../transaction';

export interface NoteSummary {
  id: string;
  title: string;
  opening: string;
  folder: string | null;
  /** Null also when the linked text is gone. */
  textTitle: string | null;
  updatedAt: number;
}

export interface SearchableNote extends NoteSummary {
  searchKey: string;
}

export interface NoteFilter {
  folder?: string;
  textId?: string;
}

/** The latest edit comes first. */
export function listNotes(
  db: Db,
  { folder, textId }: NoteFilter,
  { offset = 0, limit = -1 }: Partial<Page> = {},
): Promise<NoteSummary[]> {
  return db
    .select({
      id: notes.id,
      title: notes.title,
      opening: noteDigests.opening,
      folder: notes.folder,
      textTitle: texts.title,
      updatedAt: syncState.updatedAt,
    })
    .from(notes)
    .innerJoin(noteDigests, eq(noteDigests.id, notes.id))
    .innerJoin(
      syncState,
      and(eq(syncState.table, 'notes'), eq(syncState.rowId, notes.id)),
    )
    .leftJoin(texts, eq(texts.id, notes.textId))
    .where(
      and(
        folder === undefined ? undefined : eq(notes.folder, folder),
        textId === undefined ? undefined : eq(notes.textId, textId),
      ),
    )
    .orderBy(desc(syncState.updatedAt), notes.id)
    .limit(limit)
    .offset(offset);
}

export async function readSearchableNotes(db: Db): Promise<SearchableNote[]> {
  const digests = await db
    .select({ id: noteDigests.id, key: noteDigests.searchKey })
    .from(noteDigests);
  const keys = new Map(digests.map(({ id, key }) => [id, key]));
  const listed = await listNotes(db, {});
  return listed.map(note => ({ ...note, searchKey: keys.get(note.id) ?? '' }));
}

export function readNote(db: Db, noteId: string): Promise<Note | null> {
  return readRow(db, 'notes', noteId);
}

export async function moveNote(
  tx: Transaction,
  noteId: string,
  folder: Filing['folder'],
): Promise<void> {
  const note = await readNote(tx.db, noteId);
  if (note && note.folder !== folder) {
    await tx.save('notes', [{ rowId: noteId, payload: { ...note, folder } }]);
  }
}
