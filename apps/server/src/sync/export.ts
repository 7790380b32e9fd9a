/** Writes out all of a user's data as one JSON document, a page at a time. */
import type { AccountExport, User } from '@surayomi/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { readPage } from './queries';
import { rowJson, type RowKey, type StoredRow } from './storedRow';
import { syncRows } from './tables';

/** By key, so that a row edited meanwhile comes once, and a slow download holds no connection. */
function pageAfter(
  db: Queryable,
  userId: string,
  last?: RowKey,
): Promise<StoredRow[]> {
  const { tableName, rowId } = syncRows;
  const rest = and(
    eq(syncRows.userId, userId),
    isNotNull(syncRows.payload),
    last && sql`(${tableName}, ${rowId}) > (${last.tableName}, ${last.rowId})`,
  );
  return readPage(db, rest, [tableName, rowId]);
}

export async function* exportJson(
  db: Queryable,
  user: User,
): AsyncGenerator<string> {
  const head: Omit<AccountExport, 'rows'> = {
    format: 'surayomi-export',
    version: 1,
    exportedAt: new Date().toISOString(),
    user,
  };
  yield `${JSON.stringify(head).slice(0, -1)},"rows":[`;

  let separator = '\n';
  let page = await pageAfter(db, user.id);
  while (page.length > 0) {
    yield separator + page.map(rowJson).join(',\n');
    separator = ',\n';
    page = await pageAfter(db, user.id, page.at(-1));
  }
  yield '\n]}\n';
}
