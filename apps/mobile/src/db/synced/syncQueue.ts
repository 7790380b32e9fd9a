/** Reads and writes SyncState: which rows wait to be sent, and how far each has got. */
import type { TableName } from '@surayomi/contract';
import { and, count, eq, sql } from 'drizzle-orm';

import { isAnyOf, upsertAll } from '../bulk';
import type { Db } from '../orm';
import { syncState } from '../schema/bookkeeping';

export type RowState = typeof syncState.$inferSelect;

const isDirty = eq(syncState.dirty, true);

export async function readStates(
  db: Db,
  table: TableName,
  rows: readonly { rowId: string }[],
): Promise<Map<string, RowState>> {
  const rowIds = rows.map(row => row.rowId);
  const states = await db
    .select()
    .from(syncState)
    .where(and(eq(syncState.table, table), isAnyOf(syncState.rowId, rowIds)));
  return new Map(states.map(state => [state.rowId, state]));
}

export function writeStates(db: Db, states: RowState[]): Promise<void> {
  return upsertAll(db, syncState, states);
}

export interface QueueSize {
  /** The refused ones included. */
  waiting: number;
  refused: number;
}

export async function measureQueue(db: Db): Promise<QueueSize> {
  const [size] = await db
    .select({ waiting: count(), refused: count(syncState.refusal) })
    .from(syncState)
    .where(isDirty);
  return size;
}

/** Each id once: a text shares its id with its phrases and its position. */
export function listWaitingIds(
  db: Db,
): Promise<{ rowId: string; hasPhrases: boolean }[]> {
  return db
    .select({
      rowId: syncState.rowId,
      hasPhrases: sql`max(table_name = 'phrases')`.mapWith(Boolean),
    })
    .from(syncState)
    .where(isDirty)
    .groupBy(syncState.rowId);
}

export function readWaiting(db: Db, rowIds: string[]): Promise<RowState[]> {
  return db
    .select()
    .from(syncState)
    .where(and(isDirty, isAnyOf(syncState.rowId, rowIds)));
}

/** Queues rows that sync itself changed, with the least stamp that wins, so that any real edit beats them. */
export async function markMended(
  db: Db,
  table: TableName,
  rowIds: string[],
): Promise<void> {
  await db
    .update(syncState)
    .set({ dirty: true, updatedAt: sql`updated_at + 1` })
    .where(and(eq(syncState.table, table), isAnyOf(syncState.rowId, rowIds)));
}

export async function queueEverything(db: Db): Promise<void> {
  await db.update(syncState).set({ dirty: true });
}
