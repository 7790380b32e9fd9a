/** Reads the payload of one synced row. */
import type { Payload, TableName } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import type { Db } from '../orm';
import { remains } from '../schema/bookkeeping';
import { readRemains } from './remains';
import { syncedTables } from './syncedTables';

export async function readRow<T extends TableName>(
  db: Db,
  table: T,
  rowId: string,
): Promise<Payload<T> | null> {
  return (await syncedTables[table].read(db, [rowId])).get(rowId) ?? null;
}

/** The row as it stands, or as it stood if it has just been deleted. */
export async function readLastKnown<T extends TableName>(
  db: Db,
  table: T,
  rowId: string,
): Promise<Payload<T> | undefined> {
  return (
    (await readRow(db, table, rowId)) ??
    (await readRemains(db, table, eq(remains.rowId, rowId))).at(0)?.payload
  );
}
