/**
 * The SQL of sync. An account can fill up between two of PostgreSQL's ANALYZE
 * runs, so each statement is written to stay quick when the statistics are stale.
 */
import { syncLimits } from '@surayomi/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import type { Stamps } from './lastWriteWins';
import type { RowKey, StoredRow } from './storedRow';
import { syncRows } from './tables';

const { tableName, rowId, stamp, clampedFrom } = syncRows;

/** One field of every row, as a single array parameter. */
function column<Row>(rows: Row[], field: keyof Row): SQL {
  return sql`${sql.param(rows.map(row => row[field]))}`;
}

/** One look-up for each key. As a join, it may be planned as a walk through the whole account. */
function withKeys(userId: string, keys: RowKey[]): SQL {
  return sql`ctid = any(array(
    select (
      select ctid from sync_rows
      where (user_id, table_name, row_id) = (${userId}, wanted.table_name, wanted.row_id)
    )
    from unnest(${column(keys, 'tableName')}::text[], ${column(keys, 'rowId')}::uuid[])
      as wanted (table_name, row_id)))`;
}

export async function readStamps(
  db: Queryable,
  userId: string,
  keys: RowKey[],
): Promise<(RowKey & Stamps)[]> {
  return db
    .select({ tableName, rowId, stamp, clampedFrom })
    .from(syncRows)
    .where(withKeys(userId, keys));
}

type PageRow = Pick<typeof syncRows.$inferSelect, keyof StoredRow | 'sequence'>;

interface PageSize {
  rows: number;
  bytes: number;
}

/** The first rows in `order`, up to the one that fills the page. Payloads past it are not read. */
export async function readPage(
  db: Queryable,
  where: SQL | undefined,
  order: Column[],
  size: PageSize = { rows: syncLimits.pageRows, bytes: syncLimits.pageBytes },
): Promise<PageRow[]> {
  const ordering = sql.join(order, sql`, `);
  // A limit hidden in a subquery makes the planner follow the index, not sort all that is left.
  const { rows } = await db.execute<PageRow>(sql`
    select table_name as "tableName", row_id as "rowId", stamp::float8, sequence::float8, payload
    from (
      select *, sum(octet_length(payload)) over earlier as bytes_before
      from sync_rows
      where ${where}
      window earlier as (order by ${ordering} rows between unbounded preceding and 1 preceding)
      order by ${ordering}
      limit (select ${size.rows}::int)
    ) as sync_rows
    where coalesce(bytes_before, 0) < ${size.bytes}
    order by ${ordering}`);
  return rows;
}

/** As many of the rows as fit in a reply the size of the largest push. */
export async function readRows(
  db: Queryable,
  userId: string,
  keys: RowKey[],
): Promise<StoredRow[]> {
  const size = { rows: keys.length, bytes: syncLimits.pushBytes };
  return keys.length === 0
    ? []
    : readPage(db, withKeys(userId, keys), [syncRows.sequence], size);
}

/** Numbers the rows upwards from `lastSequence`. No two of them may share a key. */
export async function writeRows(
  db: Queryable,
  userId: string,
  lastSequence: number,
  rows: (StoredRow & Stamps)[],
): Promise<void> {
  await db.execute(sql`
    insert into sync_rows (user_id, table_name, row_id, stamp, clamped_from, payload, sequence)
    select ${userId}, table_name, row_id, stamp, clamped_from, payload, ${lastSequence} + place
    from unnest(
      ${column(rows, 'tableName')}::text[],
      ${column(rows, 'rowId')}::uuid[],
      ${column(rows, 'stamp')}::bigint[],
      ${column(rows, 'clampedFrom')}::bigint[],
      ${column(rows, 'payload')}::text[]
    ) with ordinality as sent (table_name, row_id, stamp, clamped_from, payload, place)
    on conflict (user_id, table_name, row_id) do update set
      stamp = excluded.stamp,
      clamped_from = excluded.clamped_from,
      payload = excluded.payload,
      sequence = excluded.sequence`);
}
