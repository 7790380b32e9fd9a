/** Reads and lists notes. */
import { and, desc, eq, sql } from 'drizzle-orm';

import { searchKey } from '../../lib/library/listing';
import type { Filing, Note } from '../../lib/notes/note';
import { jsonValues } from '../bulk';
import type { Db } from '../orm';
import { syncState } from '../schema/bookkeeping';
import { texts } from '../schema/library';
import { noteDigests } from '../schema/noteDigests';
import { notes } from '../schema/notebook';
import type { Page } from '../study/cards';
import { notesTable } from '../synced/notesTable';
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

export interface NoteFilter {
  folder?: string;
  textId?: string;
  /** Each of its words must stand in the title or the body. */
  query?: string;
}

/** The latest edit comes first. */
export function listNotes(
  db: Db,
  { folder, textId, query = '' }: NoteFilter,
  { offset, limit }: Page,
): Promise<NoteSummary[]> {
  const words = query.split(/\s/).filter(Boolean).map(searchKey);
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
        sql`not exists (select 1 from ${jsonValues(words)} where instr(${noteDigests.searchKey}, value) = 0)`,
      ),
    )
    .orderBy(desc(syncState.updatedAt), notes.id)
    .limit(limit)
    .offset(offset);
}

export async function readNote(db: Db, noteId: string): Promise<Note | null> {
  return (await notesTable.read(db, [noteId])).get(noteId) ?? null;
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
