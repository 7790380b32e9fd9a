/** EDICT's lines become entries, and the analyse command speaks one line for each. */
import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { entriesFrom } from '../dictionary/entries';
import { root } from '../dictionary/paths';
import { parseLine, parseSenses } from '../dictionary/sources/edict';

const entriesOf = (...lines: string[]) =>
  entriesFrom(
    lines.map(line => parseLine(line)!),
    new Map([['分かる わかる', 9]]),
  );

test('a sense keeps brackets that are not codes', () => {
  expect(
    parseSenses(
      '(adv) (1) (uk) (not) at all/(in) any way/(n,vs) (2) (ksb:) thanks',
    ),
  ).toEqual([
    { pos: ['adv'], tags: ['uk'], glosses: ['(not) at all', '(in) any way'] },
    { pos: ['n', 'vs'], tags: ['ksb'], glosses: ['thanks'] },
  ]);
});

test('spellings of a word are one entry, named by the commonest', () => {
  const entries = entriesOf(
    '解る [わかる] /(v5r) to see/(P)/',
    '分る [わかる] /(io) (v5r) to see/',
    '分かる [わかる] /(v5r) to see/(P)/',
  );
  expect(entries.map(entry => [entry.id, entry.lines.length])).toEqual([
    ['分かる わかる', 3],
  ]);
});

test('synonyms and homophones stay apart', () => {
  const entries = entriesOf(
    '橋 [はし] /(n) bridge/',
    'ブリッジ /(n) bridge/',
    '箸 [はし] /(n) chopsticks/',
  );
  expect(entries.map(entry => entry.lemma)).toEqual(['橋', 'ブリッジ', '箸']);
});

test('words with the same lemma and reading share an entry, the common one first', () => {
  const entries = entriesOf('は /(int) ha!/', 'は /(prt) topic/(P)/');
  expect(
    entries.map(entry => entry.senses.flatMap(sense => sense.glosses)),
  ).toEqual([['topic', 'ha!']]);
});

test('analyse answers each line, also without a JIT', () => {
  const { stdout } = spawnSync(
    process.execPath,
    ['--jitless', '--import=tsx', 'tools/analyse.ts'],
    { cwd: root, input: '読んだ\r\n\n猫', encoding: 'utf8' },
  );
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    [
      {
        offset: 0,
        surface: '読んだ',
        reading: 'よんだ',
        lemma: '読む',
        lemmaReading: 'よむ',
        counted: true,
      },
    ],
    [],
    [{ lemma: '猫' }],
  ]);
});
