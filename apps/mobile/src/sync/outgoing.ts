/** Turns the queue into rows for the wire. */
import type { SyncRow } from '@surayomi/contract';

import type { Db } from '../db/orm';
import { listWaitingIds, markSent } from '../db/synced/syncQueue';
import { syncedTables } from '../db/synced/syncedTables';
import { chunks } from '../lib/async/chunks';
import { groupBy } from '../lib/groupBy';
import { keepsCopies } from './conflictCopies';

/**
 * The rows that share an id. They travel in one push, so that no device sees
 * a text deleted and its phrases alive.
 */
export type Parcel = SyncRow[];

const IDS_PER_READ = 500;

const toInstant = (stamp: number): string => new Date(stamp).toISOString();

/** The waiting ids in lots that are quick to read. Small rows go first, so that a novel does not hold them up. */
export async function planReads(db: Db): Promise<string[][]> {
  const waiting = await listWaitingIds(db);
  const idsWhere = (hasPhrases: boolean): string[] =>
    waiting.filter(id => id.hasPhrases === hasPhrases).map(id => id.rowId);
  return [
    ...chunks(idsWhere(false), IDS_PER_READ),
    ...chunks(idsWhere(true), 1),
  ];
}

export async function takeParcels(db: Db, rowIds: string[]): Promise<Parcel[]> {
  const waiting = await markSent(db, rowIds);
  const rows: SyncRow[] = [];
  for (const [table, states] of groupBy(waiting, state => state.table)) {
    const payloads = await syncedTables[table].read(
      db,
      states.map(state => state.rowId),
    );
    for (const { rowId, updatedAt, seenStamp } of states) {
      // The payload is this table's, which the type of the loop cannot say.
      rows.push({
        table,
        rowId,
        updatedAt: toInstant(updatedAt),
        payload: payloads.get(rowId) ?? null,
        // The server then won't replace a version of which we have made no copy.
        ...(keepsCopies(table) && { basedOn: toInstant(seenStamp) }),
      } as SyncRow);
    }
  }
  return [...groupBy(rows, row => row.rowId).values()];
}
