/** Fetches what changed on the server, a page at a time. */
import type { PullReply, SyncRow } from '@surayomi/contract';

import { readMeta, writeMeta } from '../db/meta';
import type { Link } from './link';
import { mendLibrary } from './mend';
import { receiveRows } from './receive';

export async function pullChanges(
  link: Link,
  onReceived: (rows: number) => void,
): Promise<void> {
  let page: PullReply;
  do {
    const cursor = await link.database.read(db => readMeta(db, 'syncCursor'));
    page = await link.api.pull(cursor ?? '', link.signal);
    await applyPage(link, page);
    onReceived(page.rows.length);
  } while (page.more);
}

function holdsText(row: SyncRow): boolean {
  return row.table === 'phrases' && row.payload !== null;
}

/**
 * Each text gets a transaction of its own, so that screens can read between
 * them. The cursor goes with the last, and a row that comes twice is skipped.
 */
async function applyPage(
  { database, api, randomId }: Link,
  { rows, cursor, more }: PullReply,
): Promise<void> {
  for (const row of rows.filter(holdsText)) {
    await database.write(tx => receiveRows(tx, [row], { randomId }));
  }
  const others = rows.filter(row => !holdsText(row));
  await database.write(async tx => {
    await writeMeta(tx.db, 'clockOffset', String(api.serverClockOffset() ?? 0));
    await receiveRows(tx, others, { randomId });
    await writeMeta(tx.db, 'syncCursor', cursor);
    if (!more) {
      await mendLibrary(tx.db);
    }
  });
}
