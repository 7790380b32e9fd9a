/** Brings the database up to date, one process at a time. */
import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import type { Database } from './database';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(
      `select pg_advisory_lock(hashtext('surayomi migrations'))`,
    );
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, however the migration ended.
    client.release(true);
  }
}
