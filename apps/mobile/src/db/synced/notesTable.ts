/** Notes. Whether typed here or pulled, each is stored clean and with its digest. */
import { cleanNoteHtml, htmlToText } from '../../lib/notebook/html';
import { firstCharacters } from '../../lib/text/characters';
import { searchKey } from '../../lib/text/matching';
import { isAnyOf, upsertAll } from '../bulk';
import { notes } from '../schema/notebook';
import { noteDigests } from '../schema/noteDigests';
import { plainTable } from './plainTable';
import { splitChanges, type SyncedTable } from './syncedTable';

const LONGEST_OPENING = 120;
const plain = plainTable('notes', notes);

function digestOf({
  id,
  title,
  bodyHtml,
}: typeof notes.$inferSelect): typeof noteDigests.$inferInsert {
  const text = htmlToText(bodyHtml);
  return {
    id,
    opening: firstCharacters(text, LONGEST_OPENING),
    searchKey: searchKey([title, text].join()),
  };
}

export const notesTable: SyncedTable<'notes'> = {
  read: plain.read,
  async write(db, changes) {
    const cleaned = changes.map(({ rowId, payload }) => ({
      rowId,
      payload: payload && {
        ...payload,
        bodyHtml: cleanNoteHtml(payload.bodyHtml),
      },
    }));
    const { stored, deletedIds } = splitChanges<'notes'>(cleaned);
    await plain.write(db, cleaned);
    await upsertAll(db, noteDigests, stored.map(digestOf));
    await db.delete(noteDigests).where(isAnyOf(noteDigests.id, deletedIds));
  },
};
