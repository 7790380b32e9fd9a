/** Gives a device the next page of rows that changed after its cursor. */
import { and, eq, gt } from 'drizzle-orm';

import { readUser } from '../accounts/users';
import type { Queryable } from '../db/database';
import { cursorAt, sequenceOf } from './cursor';
import { readPage } from './queries';
import { rowJson } from './storedRow';
import { syncRows } from './tables';

/** Returns the JSON of a PullReply. */
export async function pull(
  db: Queryable,
  userId: string,
  since: string,
): Promise<string> {
  const user = await readUser(db, userId);
  const after = sequenceOf(user, since);
  const changed = and(
    eq(syncRows.userId, userId),
    gt(syncRows.sequence, after),
  );
  const rows =
    after < user.syncSequence
      ? await readPage(db, changed, [syncRows.sequence])
      : [];

  const reached = rows.at(-1)?.sequence ?? user.syncSequence;
  const cursor = cursorAt(user, reached);
  const more = reached < user.syncSequence;
  return `{"rows":[${rows.map(rowJson).join(',')}],"cursor":"${cursor}","more":${more}}`;
}
