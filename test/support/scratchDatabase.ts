/** Makes an empty PostgreSQL database for one test run, on the server at DATABASE_URL. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export const postgresUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

/** Runs one statement on a connection of its own. */
export async function queryOnce(
  url: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `surayomi_test_${randomBytes(6).toString('hex')}`;
  await queryOnce(
    postgresUrl,
    `create database ${name} template template0 encoding 'UTF8'`,
  ).catch(cause => {
    throw new Error(
      'Tests need PostgreSQL: start it, or set DATABASE_URL to a role that may create databases.',
      { cause },
    );
  });
  const url = new URL(postgresUrl);
  url.pathname = `/${name}`;
  return {
    name,
    url: url.href,
    async drop() {
      await queryOnce(
        postgresUrl,
        `drop database if exists ${name} with (force)`,
      );
    },
  };
}
