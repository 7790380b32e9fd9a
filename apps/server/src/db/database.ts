/** The pool of PostgreSQL connections, made to outlive a restart of the database. */
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const config = { casing: 'snake_case' } as const;

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return drizzle(pool, config);
}

/** Use this, not `db.transaction`, which never returns its connection if BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client, config).transaction(work);
  } finally {
    client.release();
  }
}

/** Socket errors, and PostgreSQL's codes for a lost, refused or shut-down connection. */
const connectionCodes = /^(E[A-Z_]+|08...|53300|55000|57P0.)$/;

export function isConnectionFailure({
  code,
  message,
}: NodeJS.ErrnoException): boolean {
  // The driver's own errors have no code.
  return code
    ? connectionCodes.test(code) && !code.startsWith('ERR_')
    : /connect/i.test(message);
}
