/** Many rows in one statement. A native call is costly and bound parameters are limited, so lists travel as JSON. */
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './orm';

/** A table of the list's items, with the columns `key` (the position) and `value`. */
export function jsonValues(list: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(list)})`;
}

export function isAnyOf(
  column: SQLWrapper,
  list: readonly (string | number)[],
): SQL {
  return sql`${column} in (select value from ${jsonValues(list)})`;
}

/** The drivers read text only up to a NUL, which would cut off the rest. */
function toCell(column: SQLiteColumn, value: unknown): unknown {
  const cell = value === null ? null : column.mapToDriverValue(value);
  return typeof cell === 'string' ? cell.replaceAll('\0', '\ufffd') : cell;
}

function insertion(
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): { statement: SQL; names: SQLWrapper[] } {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const fields = Object.keys(rows[0]).filter(field => field in columns);
  const names = fields.map(field => sql.identifier(columns[field].name));
  const tuples = rows.map(row =>
    fields.map(field => toCell(columns[field], row[field])),
  );
  const cells = sql.raw(fields.map((_, at) => `value ->> ${at}`).join());
  const statement = sql`insert into ${table} (${sql.join(names, sql`, `)}) select ${cells} from ${jsonValues(tuples)} where true`;
  return { statement, names };
}

/** Inserts rows, which must all have the same fields, and skips those already there. */
export async function insertAll<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  if (rows.length > 0) {
    await db.run(
      sql`${insertion(table, rows).statement} on conflict do nothing`,
    );
  }
}

/** As `insertAll`, but a row already there takes the fields given and keeps its others. */
export async function upsertAll<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  if (rows.length > 0) {
    const { statement, names } = insertion(table, rows);
    const updates = names.map(name => sql`${name} = excluded.${name}`);
    await db.run(
      sql`${statement} on conflict do update set ${sql.join(updates, sql`, `)}`,
    );
  }
}
