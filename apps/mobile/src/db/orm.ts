/** Drizzle over our one-call SQL connection. */
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../device/sql';

export type Db = SqliteRemoteDatabase;

export function createOrm(
  connection: SqlConnection,
  onStatement: (sql: string) => void,
): Db {
  return drizzle(async (sql, params, method) => {
    onStatement(sql);
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}
