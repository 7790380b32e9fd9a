/** The one write path for the learner's acts: the row and its SyncState are stored together. */
import type { TableName } from '@surayomi/contract';
import { sql } from 'drizzle-orm';

import { jsonValues } from './bulk';
import { metaValue } from './meta';
import type { Db } from './orm';
import { syncedTables } from './synced/syncedTables';
import type { Change } from './synced/syncedTable';

export interface Transaction {
  /** For reading, and for writing what stays on this device. */
  db: Db;
  now: Date;
  /** Stores rows and queues them for sync. A null payload deletes. */
  save<T extends TableName>(
    table: T,
    changes: readonly Change<T>[],
  ): Promise<void>;
  remove(table: TableName, rowIds: readonly string[]): Promise<void>;
  /** Queues rows that were changed in place because they are too large to write whole, as a text's phrases are. */
  markChanged(table: TableName, rowIds: readonly string[]): Promise<void>;
}

export function createTransaction(db: Db, now: number): Transaction {
  /** The stamp always rises, so that an edit beats what it replaced even on a slow clock. */
  async function markChanged(
    table: TableName,
    rowIds: readonly string[],
  ): Promise<void> {
    await db.run(sql`
      insert into sync_state (table_name, row_id, dirty, updated_at)
      select ${table}, value, 1, cast(${now} + coalesce(${metaValue('clockOffset')}, 0) as integer)
      from ${jsonValues(rowIds)} where true
      on conflict do update set dirty = 1, updated_at = max(excluded.updated_at, updated_at + 1)`);
  }

  async function save<T extends TableName>(
    table: T,
    changes: readonly Change<T>[],
  ): Promise<void> {
    if (changes.length > 0) {
      await syncedTables[table].write(db, changes);
      await markChanged(
        table,
        changes.map(change => change.rowId),
      );
    }
  }

  return {
    db,
    now: new Date(now),
    save,
    remove: (table, rowIds) =>
      save(
        table,
        rowIds.map(rowId => ({ rowId, payload: null })),
      ),
    markChanged,
  };
}
