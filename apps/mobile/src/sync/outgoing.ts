/** Turns the queue into rows for the wire. */
import type { SyncRow } from '@surayomi/contract';

import type { Db } from '../db/orm';
import { syncedTables } from '../db/synced/syncedTables';
import {
  listWaitingIds,
  readWaiting,
  writeStates,
  type RowState,
} from '../db/synced/syncQueue';
import { chunks } from '../lib/lists/chunks';
import { groupBy } from '../lib/lists/groupBy';
import { keepsCopies, printOf } from './conflictCopies';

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

/** Gives the waiting rows of these ids, having noted which version of each is on its way. */
export async function takeParcels(db: Db, rowIds: string[]): Promise<Parcel[]> {
  const waiting = await readWaiting(db, rowIds);
  const rows: SyncRow[] = [];
  const sent: RowState[] = [];
  for (const [table, states] of groupBy(waiting, state => state.table)) {
    const payloads = await syncedTables[table].read(
      db,
      states.map(state => state.rowId),
    );
    for (const state of states) {
      const payload = payloads.get(state.rowId) ?? null;
      const sentPrint = printOf(table, payload);
      rows.push(toRow(state, payload));
      sent.push({ ...state, sentStamp: state.updatedAt, sentPrint });
    }
  }
  await writeStates(db, sent);
  return [...groupBy(rows, row => row.rowId).values()];
}

function toRow(
  { table, rowId, updatedAt, seenStamp }: RowState,
  payload: SyncRow['payload'],
): SyncRow {
  // The payload is this table's, which their types cannot say.
  return {
    table,
    rowId,
    updatedAt: toInstant(updatedAt),
    payload,
    // The server then won't replace a version of which we have made no copy.
    basedOn: keepsCopies(table) ? toInstant(seenStamp) : undefined,
  } as SyncRow;
}
