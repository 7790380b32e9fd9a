/** Notes. Whether typed here or pulled, each is stored clean and with its digest. */
import { searchKey } from '../../lib/library/listing';
import { cleanNoteHtml, htmlToText } from '../../lib/notes/html';
import { isAnyOf, upsertAll } from '../bulk';
import { noteDigests } from '../schema/noteDigests';
import { notes } from '../schema/notebook';
import { plainTable } from './plainTable';
import { splitChanges, type SyncedTable } from './syncedTable';

const opening = /^[^]{0,200}/u;
const plain = plainTable('notes', notes);

function digestOf({
  id,
  title,
  bodyHtml,
}: typeof notes.$inferSelect): typeof noteDigests.$inferInsert {
  const text = htmlToText(bodyHtml);
  return {
    id,
    opening: text.match(opening)?.[0] ?? '',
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
