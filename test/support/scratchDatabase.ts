/** Makes an empty PostgreSQL database for one test run, on the server at DATABASE_URL. */
import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { administer, ensureDatabase } from '../../dev/backend/postgres';

export interface ScratchDatabase {
  url: string;
  /** Runs one statement on a connection of its own. */
  query(text: string, values?: unknown[]): Promise<pg.QueryResultRow[]>;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `surayomi_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  return {
    url,
    async query(text, values) {
      const client = new pg.Client(url);
      await client.connect();
      const { rows } = await client
        .query(text, values)
        .finally(() => client.end());
      return rows;
    },
    async drop() {
      await administer(`drop database if exists ${name} with (force)`);
    },
  };
}
