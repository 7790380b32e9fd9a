/** Stores what was typed into an open note, without losing what reached the note meanwhile. */
import { readNote } from '../../db/notebook/notes';
import type { Transaction } from '../../db/transaction';
import { isBlank, writingFields, type Note } from '../../lib/notebook/note';
import { copyTitle } from '../../sync/conflictCopies';

export interface Edits {
  noteId: string;
  /** The version that the learner was looking at. */
  base: Note;
  changed: Partial<Note>;
  /** A note just begun is kept only while it says something. */
  isNew: boolean;
}

/** Gives the base for the next edits. */
export async function storeEdits(
  tx: Transaction,
  { noteId, base, changed, isNew }: Edits,
  copyId: string,
): Promise<Note> {
  const stored = await readNote(tx.db, noteId);
  const typed = writingFields.filter(field => field in changed);
  if (
    stored &&
    typed.some(field => ![base[field], changed[field]].includes(stored[field]))
  ) {
    const payload = { ...stored, title: copyTitle(stored.title) };
    await tx.save('notes', [{ rowId: copyId, payload }]);
  }

  const note = { ...(stored ?? base), ...changed };
  const payload = isNew && isBlank(note) ? null : note;
  if (payload || stored) {
    await tx.save('notes', [{ rowId: noteId, payload }]);
  }

  // Read back, or a character that storage had to alter would pass for another device's edit.
  const saved = (await readNote(tx.db, noteId)) ?? note;
  return typed.reduce((next, field) => ({ ...next, [field]: saved[field] }), {
    ...base,
    ...changed,
  });
}
