/** Reaches the PostgreSQL server on which development and tests make their databases. */
import { userInfo } from 'node:os';

import pg from 'pg';

import { SetupError } from '../setupError';

const postgresUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

/** The address of another database on the same server. */
function databaseUrl(name: string): string {
  const url = URL.parse(postgresUrl);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@host:5432/postgres.',
    );
  }
  url.pathname = name;
  return url.href;
}

/** Runs one statement, such as CREATE DATABASE, outside our own databases. */
export async function administer(
  sql: string,
  params?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 15_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres.`,
    );
  });
  try {
    return await client.query(sql, params);
  } catch (error) {
    const lacksPrivilege =
      error instanceof pg.DatabaseError && error.code === '42501';
    throw lacksPrivilege
      ? new SetupError(
          `PostgreSQL refused (${error.message}): run ALTER ROLE "${client.user}" CREATEDB, or name another role in DATABASE_URL.`,
        )
      : error;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (!rowCount) {
    await administer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return databaseUrl(name);
}
