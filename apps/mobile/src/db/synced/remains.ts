/** Keeps deleted rows aside for a while, since an edit made elsewhere may yet bring them back. */
import type { Payload, TableName } from '@surayomi/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { upsertAll } from '../bulk';
import type { Db } from '../orm';
import { remains } from '../schema/bookkeeping';
import { splitChanges, type SyncedTable } from './syncedTable';

export function keepingRemains<T extends TableName>(
  table: T,
  { read, write }: SyncedTable<T>,
): SyncedTable<T> {
  return {
    read,
    async write(db, changes) {
      const { deletedIds } = splitChanges(changes);
      if (deletedIds.length > 0) {
        const rows = [...(await read(db, deletedIds))].map(
          ([rowId, payload]) => ({
            table,
            rowId,
            payloadJson: JSON.stringify(payload),
          }),
        );
        await upsertAll(db, remains, rows);
      }
      await write(db, changes);
    },
  };
}

export async function readRemains<T extends TableName>(
  db: Db,
  table: T,
  where: SQL,
): Promise<{ rowId: string; payload: Payload<T> }[]> {
  const rows = await db
    .select()
    .from(remains)
    .where(and(eq(remains.table, table), where));
  return rows.map(({ rowId, payloadJson }) => ({
    rowId,
    payload: JSON.parse(payloadJson),
  }));
}

/** Lets go of those whose deletion the server has. */
export async function dropSettledRemains(db: Db): Promise<void> {
  await db.run(sql`
    delete from remains
    where not (select dirty from sync_state where table_name = remains.table_name and row_id = remains.row_id)`);
}
