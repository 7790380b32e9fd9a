/** What a push accepts and a pull returns: bad rows, odd text, large rows and pages. */
import { limits, syncLimits } from '@surayomi/contract';
import { expect, test } from 'vitest';

import { row, seedText } from '../../../dev/seed/rows';
import { author } from '../../../test/support/sampleRows';
import { serverForFile, signUp, times } from './support';

const server = serverForFile();

const longestNote = () =>
  row('notes', {
    folder: null,
    title: '',
    textId: null,
    bodyHtml: 'あ'.repeat(limits.noteHtmlLength),
  });

test('a bad row is refused with its reason, and the rest go on', async () => {
  const { push, pull } = await signUp(server.url);
  const good = author('漱石');
  const bad = {
    'payload.name': author('あ'.repeat(101)),
    payload: { ...good, payload: undefined },
    table: { ...good, table: 'constructor' },
    rowId: { ...good, rowId: '1' },
    updatedAt: { ...good, updatedAt: '2020-02-30T00:00:00Z' },
    'updatedAt: Too early': { ...good, updatedAt: '0000-01-01T00:00:00+09:00' },
    'payload.phrases.0': {
      ...good,
      table: 'phrases',
      payload: { phrases: Array(1_000_000).fill({}) },
    },
    row: null,
  };
  expect(await push(...Object.values(bad), good)).toEqual([
    ...Object.keys(bad).map(field => ({
      outcome: 'refused',
      reason: expect.stringContaining(field),
    })),
    { outcome: 'stored', updatedAt: good.updatedAt },
  ]);
  expect((await pull()).rows).toEqual([good]);
});

test('NUL, half a surrogate pair and quoting come back as they went', async () => {
  const { push, pull } = await signUp(server.url);
  const rows = ['a\u0000b', '\ud842', '𠮟', `"},{'\\`, 'NULL'].map(name =>
    author(name),
  );
  await push(...rows);
  expect((await pull()).rows).toEqual(rows);
});

test('one id is a different row for each user and each table', async () => {
  const [first, second] = await Promise.all(times(2, () => signUp(server.url)));
  const mine = author('漱石', 2);
  const folder = row('folders', { name: '文法' }, mine.rowId);
  const theirs = author('南吉', 1, mine.rowId);
  await first.push(mine, folder);
  await second.push(theirs);
  expect((await first.pull()).rows).toEqual([mine, folder]);
  expect((await second.pull()).rows).toEqual([theirs]);
});

test('the longest text in the most phrases travels as one row', async () => {
  const { push, pull } = await signUp(server.url);
  const cues = times(limits.textLength, () => ({
    content: '猫',
    startMs: 35_999_000,
    endMs: 36_000_000,
  }));
  const [, phrases] = seedText('猫', cues).rows;
  expect(await push(phrases)).toMatchObject([{ outcome: 'stored' }]);
  const [pulled] = (await pull()).rows;
  expect(JSON.stringify(pulled) === JSON.stringify(phrases)).toBe(true);
});

test.each([
  [
    'count',
    () => times(syncLimits.pageRows + 1, () => author('漱石')),
    [1000, 1],
  ],
  ['size', () => times(3, longestNote), [2, 1]],
])('a page is bounded by %s', async (_bound, rows, lengths) => {
  const { push, pull } = await signUp(server.url);
  await push(...rows());
  const first = await pull();
  const second = await pull(first.cursor);
  expect([first.rows.length, second.rows.length]).toEqual(lengths);
  expect([first.more, second.more]).toEqual([true, false]);
});

test('a reply is bounded even when small rows lose to large ones', async () => {
  const { push } = await signUp(server.url);
  const note = longestNote();
  await push(note);
  const results = await push(...times(100, () => ({ ...note, payload: null })));
  expect(results[0].outcome).toBe('lost');
  expect(results[99]).toEqual({
    outcome: 'refused',
    reason: expect.stringContaining('again'),
  });
});

test('too many rows and a made-up cursor are refused clearly', async () => {
  const { post, pull, push } = await signUp(server.url);
  const rows = Array(syncLimits.pushRows + 1).fill(null);
  expect(await post('/sync/push', { rows })).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('10000'),
  });
  expect(await pull('yesterday')).toMatchObject({ code: 'invalid_request' });
  expect(await push()).toEqual([]);
});
