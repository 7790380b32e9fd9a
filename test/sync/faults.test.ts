/** Each way in which a device could lose data on its way to or from the server. */
import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ApiError } from '../../apps/mobile/src/api/apiError';
import { listRefusals } from '../../apps/mobile/src/db/synced/refusals';
import {
  beforePush,
  details,
  lostReply,
  note,
  unreachable,
  word,
  wording,
  YEARS,
} from './support';
import { phonesOnServer, register, settle, type Phone } from './phone';

const { openPhones, server } = phonesOnServer();
const id = randomUUID();

const manyWords = (length: number) =>
  Array.from({ length }, (_, at) => word(`語${at}`, 'known'));

async function statusesOn(phone: Phone) {
  return Object.values(await phone.rows('vocab')).map(card => card.status);
}

test('a pull that is cut short goes on from its last page', async () => {
  const [a, b] = await openPhones(2);
  await a.api.push(manyWords(1200));
  await expect(
    b.sync({ pull: since => (since ? unreachable() : b.api.pull(since)) }),
  ).rejects.toThrow();
  expect(b.learner.sync.status()).toMatchObject({
    hasSynced: false,
    received: 1000,
  });

  await b.restart();
  await b.sync();
  expect(b.learner.sync.status()).toMatchObject({
    hasSynced: true,
    received: 200,
  });
  expect(await statusesOn(b)).toHaveLength(1200);
});

test('a page that cannot be stored is fetched again', async () => {
  const [a, b] = await openPhones(2);
  await a.api.push([word('猫', 'known'), note(id, '本文')]);
  const run = (sql: string) => b.learner.database.read(async db => db.run(sql));
  await run(
    "create trigger full before insert on notes begin select raise(abort, 'full'); end",
  );
  await expect(b.sync()).rejects.toThrow();
  expect(b.learner.sync.status().problem).toBe('storage');

  await run('drop trigger full');
  await b.sync();
  expect(await b.rows('notes')).toHaveProperty(id);
  expect(await statusesOn(b)).toEqual(['known']);
});

test('an edit on a slow clock beats the version that it replaced', async () => {
  const [a, b] = await openPhones(2);
  await a.save(word('猫', 'learning'));
  await settle([a, b]);
  b.skew = -YEARS;
  await b.save(word('猫', 'known'));
  await settle([a, b]);
  expect(await statusesOn(a)).toEqual(['known']);
});

test("once a phone has heard the server's time, its wrong clock decides nothing", async () => {
  const [fast, slow] = await openPhones(2);
  fast.skew = YEARS;
  slow.skew = -YEARS;
  await settle([fast, slow]);
  await slow.restart();
  await fast.save(word('猫', 'learning'));
  await slow.save(word('猫', 'known'));
  await settle([fast, slow]);
  expect(await statusesOn(fast)).toEqual(['known']);
});

test('a stamp from the future is clamped on the phone too', async () => {
  const [a, b] = await openPhones(2);
  a.skew = 100 * YEARS;
  await a.save(word('猫', 'learning'));
  await settle([a, b]);
  await b.save(word('猫', 'known'));
  await settle([b, a]);
  expect(await statusesOn(a)).toEqual(['known']);
});

test('in a tie, the version that the server already has wins', async () => {
  const [a, b] = await openPhones(2);
  await a.save(word('猫', 'learning'));
  b.skew = -1000;
  await b.save(word('猫', 'known'));
  await b.sync(beforePush(b, () => a.sync()));
  expect(await statusesOn(b)).toEqual(['learning']);
  expect(await b.waiting()).toBe(0);
});

test.each([0, 100 * YEARS])(
  'a retry does not undo a later edit (clock ahead by %d)',
  async skew => {
    const [a, b] = await openPhones(2);
    a.skew = skew;
    await a.save(word('猫', 'learning'));
    await expect(a.sync(lostReply(a))).rejects.toThrow();
    await b.sync();
    await b.save(word('猫', 'known'));
    await settle([b, a]);
    expect(await statusesOn(a)).toEqual(['known']);
  },
);

test('an edit made during a push stays queued', async () => {
  const [a, b] = await openPhones(2);
  await a.save(word('猫', 'learning'));
  await a.sync(beforePush(a, () => a.save(word('猫', 'known'))));
  expect(await a.waiting()).toBe(1);
  await settle([a, b]);
  expect(await statusesOn(b)).toEqual(['known']);
});

test('a pull leaves a newer unsent edit alone', async () => {
  const [a, b] = await openPhones(2);
  await a.save(word('猫', 'learning'));
  await a.sync();
  await b.save(word('猫', 'known'));
  await expect(b.sync({ push: unreachable })).rejects.toThrow();
  expect(await statusesOn(b)).toEqual(['known']);
  expect(await b.waiting()).toBe(1);
});

test('a refused row stays queued with its reason, and holds up no other', async () => {
  const [a, b] = await openPhones(2);
  await a.save(note(id, 'あ'.repeat(500_001)), word('猫', 'known'));
  await a.sync();
  await b.sync();
  expect(await statusesOn(b)).toEqual(['known']);
  expect(await a.learner.database.read(listRefusals)).toMatchObject([
    { title: 'メモ', reason: expect.stringContaining('bodyHtml') },
  ]);

  await a.save(note(id, '短い'));
  await settle([a, b]);
  expect(await a.learner.database.read(listRefusals)).toEqual([]);
  expect(await b.rows('notes')).toHaveProperty(id);
});

test('pushes are cut by bytes, and one that a proxy turns away is split', async () => {
  const [a, b] = await openPhones(2);
  const notes = Array.from({ length: 12 }, () =>
    note(randomUUID(), 'あ'.repeat(50_000)),
  );
  await a.save(
    ...notes,
    details(id, '長編'),
    wording(id, 'あ'.repeat(200_000)),
  );
  const sizes: number[] = [];
  await a.sync({
    push(rows) {
      const bytes = Buffer.byteLength(JSON.stringify(rows));
      sizes.push(bytes);
      return bytes > 500_000
        ? Promise.reject(new ApiError('too_large'))
        : a.api.push(rows);
    },
  });
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);

  await b.sync();
  expect(Object.keys(await b.rows('notes'))).toHaveLength(12);
  expect(await b.rows('texts')).toEqual({});
  expect(await a.learner.database.read(listRefusals)).toMatchObject([
    { title: '長編' },
  ]);
});

test('what follows a NUL arrives too', async () => {
  const [a, b] = await openPhones(2);
  await a.save(note(id, '前\u0000後𠮟'));
  await settle([a, b]);
  expect((await b.rows('notes'))[id].bodyHtml).toBe('前\ufffd後𠮟');
});

test('unsent edits wait out another account on the same phone', async () => {
  const [a, b] = await openPhones(2);
  const own = a.learner.sessions.current()!;
  await a.save(word('猫', 'known'));

  await a.signIn(await register(a));
  await a.sync();
  expect(await statusesOn(a)).toEqual([]);
  expect((await a.api.pull('')).rows).toEqual([]);

  await a.signIn(own);
  await settle([a, b]);
  expect(await statusesOn(b)).toEqual(['known']);
});

test('after a restore the phones give back what the backup lacks, and make no copies', async () => {
  const [a, b, fresh] = await openPhones(3);
  const { query } = server();
  await a.save(note(id, '古い'), word('犬', 'known'));
  await settle([a, b]);
  await query('create table backup as select * from sync_rows');
  await a.save(note(id, '新しい'), word('猫', 'learning'), {
    ...word('犬', 'known'),
    payload: null,
  });
  await a.sync();
  const expected = await a.everything();

  await query('delete from sync_rows');
  await query('insert into sync_rows select * from backup');
  await query('update users set sync_epoch = gen_random_uuid()');
  await settle([b, a, fresh]);
  for (const phone of [a, b, fresh]) {
    expect(await phone.everything()).toEqual(expected);
  }
});
