/** Takes in rows from the server, each settled against what this device holds. */
import type { SyncRow, TableName } from '@surayomi/contract';

import type { Change } from '../db/synced/syncedTable';
import { syncedTables } from '../db/synced/syncedTables';
import { readStates, writeStates, type RowState } from '../db/synced/syncQueue';
import type { Transaction } from '../db/transaction';
import { groupBy } from '../lib/lists/groupBy';
import { keepLoser } from './conflictCopies';
import { judge } from './verdict';

interface Options {
  randomId(): string;
  /** The rows are the winners named in the reply to a push. */
  beatOurPush?: boolean;
}

export async function receiveRows(
  tx: Transaction,
  rows: readonly SyncRow[],
  options: Options,
): Promise<void> {
  for (const [table, itsRows] of groupBy(rows, row => row.table)) {
    await receiveTable(tx, table, itsRows, options);
  }
}

async function receiveTable<T extends TableName>(
  tx: Transaction,
  table: T,
  rows: readonly (Change<T> & { updatedAt: string })[],
  { randomId, beatOurPush = false }: Options,
): Promise<void> {
  const before = await readStates(tx.db, table, rows);
  const after: RowState[] = [];
  const winners: Change<T>[] = [];

  for (const row of rows) {
    const { rowId } = row;
    const ours = before.get(rowId);
    const stamp = Date.parse(row.updatedAt);
    const verdict = judge(ours, stamp, beatOurPush);

    if (ours && (verdict === 'editLoses' || verdict === 'editWins')) {
      const weLose = verdict === 'editLoses';
      await keepLoser(tx, table, { ours, theirs: row, weLose }, randomId);
    }
    if (verdict === 'newer' || verdict === 'editLoses') {
      winners.push(row);
      after.push(settledState(table, rowId, stamp));
    } else if (ours && verdict !== 'same') {
      const seenStamp = Math.max(ours.seenStamp, stamp);
      after.push({ ...ours, dirty: true, seenStamp });
    }
  }

  if (winners.length > 0) {
    await syncedTables[table].write(tx.db, winners);
  }
  await writeStates(tx.db, after);
}

/** The state of a row that the server holds just as we do. */
export function settledState(
  table: TableName,
  rowId: string,
  stamp: number,
): RowState {
  return {
    table,
    rowId,
    dirty: false,
    updatedAt: stamp,
    seenStamp: stamp,
    sentStamp: null,
    sentPrint: null,
    refusal: null,
  };
}
