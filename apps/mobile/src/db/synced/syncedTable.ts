/** How a synced table's payloads map to local rows. Local edits and pulled rows both go through it. */
import type { Payload, TableName } from '@surayomi/contract';

import type { Db } from '../orm';

export interface Change<T extends TableName> {
  rowId: string;
  /** Null deletes the row. */
  payload: Payload<T> | null;
}

export interface SyncedTable<T extends TableName> {
  /** The payloads of those rows that exist, by row id. */
  read(db: Db, rowIds: readonly string[]): Promise<Map<string, Payload<T>>>;
  /** Stores the changes, and keeps whatever is derived from them true. */
  write(db: Db, changes: readonly Change<T>[]): Promise<void>;
}

export function splitChanges<T extends TableName>(
  changes: readonly Change<T>[],
): { stored: (Payload<T> & { id: string })[]; deletedIds: string[] } {
  return {
    stored: changes.flatMap(({ rowId, payload }) =>
      payload ? [{ ...payload, id: rowId }] : [],
    ),
    deletedIds: changes
      .filter(change => !change.payload)
      .map(change => change.rowId),
  };
}
