/** Makes a note out of something that the app wrote, such as an explanation. */
import { limits } from '@surayomi/contract';

import { blankNote, type Filing, type Writing } from '../../lib/notebook/note';
import { firstCharacters } from '../../lib/text/characters';
import { cleanLine } from '../../lib/text/clean';
import type { Transaction } from '../transaction';

/** A long title is cut to fit. The body is held to a note's formats as it is stored. */
export function createNote(
  tx: Transaction,
  noteId: string,
  note: Writing & Partial<Filing>,
): Promise<void> {
  const title = firstCharacters(cleanLine(note.title), limits.titleLength);
  return tx.save('notes', [
    { rowId: noteId, payload: { ...blankNote, ...note, title } },
  ]);
}
