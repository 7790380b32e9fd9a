/** The SQL of sync. No statement's cost grows with the rows that it does not touch. */
import { syncLimits } from '@surayomi/contract';
import { and, eq, lt, sql, type Column, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import type { Stamps } from './lastWriteWins';
import type { RowKey, StoredRow } from './storedRow';
import { syncRows } from './tables';

const { tableName, rowId, stamp, clampedFrom, sequence, payload } = syncRows;
const payloadBytes = sql<number>`coalesce(octet_length(${payload}), 0)`;

/** One field of every row, as a single array parameter. */
function column<Row>(rows: Row[], field: keyof Row): SQL {
  return sql`${sql.param(rows.map(row => row[field]))}`;
}

function withKeys(userId: string, keys: RowKey[]): SQL | undefined {
  return and(
    eq(syncRows.userId, userId),
    sql`(${tableName}, ${rowId}) in (
      select * from unnest(${column(keys, 'tableName')}::text[], ${column(keys, 'rowId')}::uuid[]))`,
  );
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
): Promise<(StoredRow & { sequence: number })[]> {
  const ordering = sql.join(order, sql`, `);
  const bytesBefore = sql`sum(${payloadBytes}) over (order by ${ordering} rows unbounded preceding) - ${payloadBytes}`;
  const page = db
    .select({
      tableName,
      rowId,
      stamp,
      sequence,
      payload,
      place:
        sql`row_number() over (order by ${ordering} rows unbounded preceding)`.as(
          'place',
        ),
      bytesBefore: bytesBefore.as('bytes_before'),
    })
    .from(syncRows)
    .where(where)
    .orderBy(ordering)
    .limit(size.rows)
    .as('page');
  return db
    .select({
      tableName: page.tableName,
      rowId: page.rowId,
      stamp: page.stamp,
      sequence: page.sequence,
      payload: page.payload,
    })
    .from(page)
    .where(lt(page.bytesBefore, size.bytes))
    .orderBy(page.place);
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
    : readPage(db, withKeys(userId, keys), [stamp, rowId], size);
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
