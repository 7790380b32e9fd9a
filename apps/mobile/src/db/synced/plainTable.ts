/** A synced table whose local columns include its payload's fields and an `id`. */
import {
  payloadSchemas,
  type Payload,
  type TableName,
} from '@surayomi/contract';
import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isAnyOf, upsertAll } from '../bulk';
import { splitChanges, type SyncedTable } from './syncedTable';

type TableOf<T extends TableName> = SQLiteTable & {
  id: SQLiteColumn;
  $inferSelect: Payload<T>;
};

export function plainTable<T extends TableName>(
  name: T,
  local: TableOf<T>,
): SyncedTable<T> {
  const table: SQLiteTable = local;
  const columns = getTableColumns(table);
  const payload = Object.fromEntries(
    Object.keys(payloadSchemas[name].shape).map(field => [
      field,
      columns[field],
    ]),
  );

  return {
    async read(db, rowIds) {
      const rows = await db
        .select({ id: local.id, payload })
        .from(table)
        .where(isAnyOf(local.id, rowIds));
      return new Map(
        rows.map(row => [row.id as string, row.payload as Payload<T>]),
      );
    },
    async write(db, changes) {
      const { stored, deletedIds } = splitChanges(changes);
      await upsertAll(db, table, stored);
      if (deletedIds.length > 0) {
        await db.delete(table).where(isAnyOf(local.id, deletedIds));
      }
    },
  };
}
