/** Stores a device's rows, and says for each whether it won. */
import { syncLimits, type PushResult } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { ownRow, updateUser } from '../accounts/users';
import { inTransaction, type Database, type Queryable } from '../db/database';
import { settle, type Stamps, type Verdict } from './lastWriteWins';
import { readRows, readStamps, writeRows } from './queries';
import { readSentRow, type SentRow, type Unfit } from './sentRow';
import { keyOf, rowJson, type StoredRow } from './storedRow';

interface Outcomes {
  verdicts: Map<SentRow, Verdict>;
  /** What the losers lost to, by key. */
  winners: Map<string, StoredRow>;
}

/**
 * Holds the user's row until the push commits. Their pushes therefore commit in
 * the order of their numbers, and no cursor passes a row that is still to come.
 */
async function lockSequence(tx: Queryable, userId: string): Promise<number> {
  const locked = await tx
    .select({ last: users.syncSequence })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return ownRow(locked).last;
}

async function store(
  tx: Queryable,
  userId: string,
  rows: SentRow[],
): Promise<Outcomes> {
  const lastSequence = await lockSequence(tx, userId);
  const stored = new Map(
    (await readStamps(tx, userId, rows)).map(row => [keyOf(row), row]),
  );
  const writes = new Map<string, StoredRow & Stamps>();
  const verdicts = new Map<SentRow, Verdict>();
  const now = Date.now();

  for (const row of rows) {
    const key = keyOf(row);
    const verdict = settle(row, writes.get(key) ?? stored.get(key), now);
    verdicts.set(row, verdict);
    if (verdict !== 'lost' && 'stamp' in verdict) {
      writes.set(key, { ...row, ...verdict });
    }
  }
  if (writes.size > 0) {
    await writeRows(tx, userId, lastSequence, [...writes.values()]);
    await updateUser(tx, userId, { syncSequence: lastSequence + writes.size });
  }
  const losers = rows.filter(row => verdicts.get(row) === 'lost');
  const winners = await readRows(tx, userId, losers);
  return { verdicts, winners: new Map(winners.map(row => [keyOf(row), row])) };
}

function resultJson(verdict: Stamps | Unfit): string {
  const result: PushResult =
    'reason' in verdict
      ? { outcome: 'refused', reason: verdict.reason }
      : { outcome: 'stored', updatedAt: new Date(verdict.stamp).toISOString() };
  return JSON.stringify(result);
}

/** Returns the JSON of a PushReply. */
export async function push(
  db: Database,
  userId: string,
  sent: unknown[],
): Promise<string> {
  const checked = sent.map(readSentRow);
  const sound = checked.filter(row => 'rowId' in row);
  const { verdicts, winners } = await inTransaction(db, tx =>
    store(tx, userId, sound),
  );
  // Small rows can lose to very large ones, so the reply needs a bound of its own.
  let room: number = syncLimits.pushBytes;

  const results = checked.map(row => {
    if ('reason' in row) {
      return resultJson(row);
    }
    const verdict = verdicts.get(row);
    if (verdict && verdict !== 'lost') {
      return resultJson(verdict);
    }
    const winner = winners.get(keyOf(row));
    if (!winner || room <= 0) {
      return resultJson({ reason: 'The reply is full. Send this row again.' });
    }
    room -= winner.payload?.length ?? 0;
    return `{"outcome":"lost","winner":${rowJson(winner)}}`;
  });
  return `{"results":[${results.join(',')}]}`;
}
