/** Reads and lists notes. */
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Filing, Note } from '../../lib/notebook/note';
import { queryKeys } from '../../lib/text/matching';
import { jsonValues } from '../bulk';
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
  const words = queryKeys(query);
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
