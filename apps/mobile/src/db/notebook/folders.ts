/**
 * Folders. A note names its folder, so one that another device has deleted or
 * renamed lives on for as long as a note is in it.
 */
import { eq, sql } from 'drizzle-orm';

import { derivedId } from '../../lib/ids';
import { nameKey } from '../../lib/text/matching';
import type { Db } from '../orm';
import { folders, notes } from '../schema/notebook';
import { markMended } from '../synced/syncQueue';
import type { Transaction } from '../transaction';

export interface Folder {
  name: string;
  noteCount: number;
}

export async function listFolders(db: Db): Promise<Folder[]> {
  const rows = await db.values<[string, number]>(sql`
    select name, sum(held) from (
      select name, 0 as held from folders
      union all select folder, 1 from notes where folder is not null)
    group by name order by name collate nocase`);
  return rows.map(([name, noteCount]) => ({ name, noteCount }));
}

/** Adds the folder `name`, in place of `oldName` if given. False if another folder is called that. */
export async function nameFolder(
  tx: Transaction,
  name: string,
  oldName?: string,
): Promise<boolean> {
  const taken = (await listFolders(tx.db)).some(
    other => other.name !== oldName && nameKey(other.name) === nameKey(name),
  );
  if (!taken && name !== oldName) {
    const rowId = derivedId('folders', name);
    await tx.save('folders', [{ rowId, payload: { name } }]);
    if (oldName !== undefined) {
      await deleteFolder(tx, oldName, name);
    }
  }
  return !taken;
}

/** Its notes go to `successor`, or to no folder. They keep their place in the list, since nobody edited them. */
export async function deleteFolder(
  tx: Transaction,
  name: string,
  successor: string | null = null,
): Promise<void> {
  const moved = await tx.db
    .update(notes)
    .set({ folder: successor })
    .where(eq(notes.folder, name))
    .returning({ id: notes.id });
  await markMended(
    tx.db,
    'notes',
    moved.map(note => note.id),
  );

  const rows = await tx.db.select().from(folders).where(eq(folders.name, name));
  await tx.remove(
    'folders',
    rows.map(row => row.id),
  );
}
