/** Transactions, the sync queue and migrations. */
import { describe, expect, test } from 'vitest';

import { openSqlite } from '../../../../tools/sqlite';
import { openDatabase } from '../../src/db/database';
import { writeMeta } from '../../src/db/meta';
import { NewerDatabaseError } from '../../src/db/migrate';
import { syncState } from '../../src/db/schema/bookkeeping';
import { authors } from '../../src/db/schema/library';
import { readTextSummaries } from '../../src/db/texts/textSummaries';

const author = name => [
  { rowId: 'a', payload: { name, createdAt: '2027-01-01T00:00:00.000Z' } },
];
const open = async (now = () => 1000) => openDatabase(await openSqlite(), now);

describe('the database', () => {
  test('stores a row and its place in the sync queue together, or neither', async () => {
    const database = await open();
    const failing = database.write(async tx => {
      await tx.save('authors', author('漱石'));
      throw new Error('the disk is full');
    });
    const queued = database.read(db => db.select().from(syncState));
    const following = database.write(tx => tx.save('authors', author('南吉')));

    await expect(failing).rejects.toThrow('the disk is full');
    expect(await queued).toEqual([]);
    await following;
    expect(await database.read(db => db.select().from(authors))).toMatchObject([
      { name: '南吉' },
    ]);
    expect(
      await database.read(db => db.select().from(syncState)),
    ).toMatchObject([
      { table: 'authors', rowId: 'a', dirty: true, updatedAt: 1000 },
    ]);
  });

  test("stamps by the server's clock, and never backwards", async () => {
    let now = 1000;
    const database = await open(() => now);
    const stamp = () =>
      database.write(async tx => {
        await tx.save('authors', author('南吉'));
        return (await tx.db.select().from(syncState))[0].updatedAt;
      });

    await database.write(tx => writeMeta(tx.db, 'clockOffset', '500'));
    expect(await stamp()).toBe(1500);
    now = 0;
    expect(await stamp()).toBe(1501);
  });

  test('reports the tables that a job reads and writes', async () => {
    const database = await open();
    const read = new Set();
    const changes = [];
    database.onChange(tables => changes.push([...tables]));

    await database.read(db => readTextSummaries(db), read);
    await database.write(tx => tx.save('authors', author('南吉')));
    await database.write(tx => tx.db.select().from(authors));

    expect(read).toEqual(
      new Set([
        'texts',
        'text_stats',
        'authors',
        'finishes',
        'positions',
        'phrases',
      ]),
    );
    expect(changes).toEqual([['authors', 'sync_state']]);
  });

  test('refuses a database from a newer release', async () => {
    const connection = await openSqlite();
    await connection.query('pragma user_version = 999');
    await expect(openDatabase(connection, Date.now)).rejects.toThrow(
      NewerDatabaseError,
    );
  });
});
