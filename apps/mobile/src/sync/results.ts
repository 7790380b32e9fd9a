/** Records what the server made of each row of a push. */
import type { PushResult, SyncRow } from '@surayomi/contract';

import { readStates, writeStates, type RowState } from '../db/synced/syncQueue';
import type { Transaction } from '../db/transaction';
import { groupBy } from '../lib/lists/groupBy';
import { receiveRows, settledState } from './receive';

export async function recordResults(
  tx: Transaction,
  sent: readonly SyncRow[],
  results: readonly PushResult[],
  randomId: () => string,
): Promise<void> {
  const answered = sent.map((row, at) => ({ ...row, result: results[at] }));
  for (const [table, rows] of groupBy(answered, row => row.table)) {
    const states = await readStates(tx.db, table, rows);
    await writeStates(
      tx.db,
      rows.flatMap(({ rowId, result }) => {
        const state = states.get(rowId);
        return state ? [stateAfter(state, result)] : [];
      }),
    );
  }
  const winners = results.flatMap(result =>
    result.outcome === 'lost' ? [result.winner] : [],
  );
  await receiveRows(tx, winners, { randomId, beatOurPush: true });
}

function stateAfter(state: RowState, result: PushResult): RowState {
  if (result.outcome !== 'stored') {
    const refusal = result.outcome === 'refused' ? result.reason : null;
    return { ...state, refusal };
  }
  const stamp = Date.parse(result.updatedAt);
  const editedMeanwhile = state.updatedAt !== state.sentStamp;
  return editedMeanwhile
    ? { ...state, seenStamp: stamp, refusal: null }
    : settledState(state.table, state.rowId, stamp);
}
