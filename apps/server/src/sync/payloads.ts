/** Lets other parts of the server read what a user has synced. */
import type { Payload, TableName } from '@surayomi/contract';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { syncRows } from './tables';

type Fields<Table extends TableName> = Partial<
  Record<keyof Payload<Table>, string>
>;

/** Payloads are stored as JSON.stringify writes them, so a field can be found as text. */
function liveRows<Table extends TableName>(
  userId: string,
  table: Table,
  fields: Fields<Table>,
): SQL | undefined {
  const members = Object.entries(fields).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );
  return and(
    eq(syncRows.userId, userId),
    eq(syncRows.tableName, table),
    isNotNull(syncRows.payload),
    ...members.map(member => sql`strpos(${syncRows.payload}, ${member}) > 0`),
  );
}

/** The user's rows of one table that have these `fields`, in no set order. */
export async function readPayloads<Table extends TableName>(
  db: Queryable,
  userId: string,
  table: Table,
  fields: Fields<Table> = {},
): Promise<Payload<Table>[]> {
  const rows = await db
    .select({ json: sql<string>`${syncRows.payload}` })
    .from(syncRows)
    .where(liveRows(userId, table, fields));
  return rows.map(({ json }) => JSON.parse(json));
}

export async function countPayloads<Table extends TableName>(
  db: Queryable,
  userId: string,
  table: Table,
  fields: Fields<Table> = {},
): Promise<number> {
  return db.$count(syncRows, liveRows(userId, table, fields));
}
