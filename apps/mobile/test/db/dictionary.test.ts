/** The bundled dictionary answers look-ups and searches, on the real entries.db. */
import { readFileSync } from 'node:fs';
import { loadAnalyser } from '@surayomi/japanese';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dictionaryPaths } from '../../../../tools/dictionary/paths';
import { openSqlite } from '../../../../tools/sqlite';
import { openDictionary } from '../../src/db/dictionary/openDictionary';

const dictionary = openDictionary(
  await openSqlite(readFileSync(dictionaryPaths.entries)),
);
const analyser = loadAnalyser(readFileSync(dictionaryPaths.lexicon));

test('has the version of the analyser and the manifest', async () => {
  const { version } = JSON.parse(
    readFileSync(dictionaryPaths.manifest, 'utf8'),
  );
  expect([await dictionary.version(), analyser.version]).toEqual([
    version,
    version,
  ]);
});

test('answers words in order, by lemma and reading', async () => {
  const [read, none, person, be] = await dictionary.entries([
    { lemma: '読む', reading: 'よむ' },
    { lemma: '読む', reading: 'どくむ' },
    { lemma: '方', reading: 'かた' },
    { lemma: '居る', reading: 'いる' },
  ]);
  expect(read?.senses[0]).toEqual({
    pos: ['v5m', 'vt'],
    tags: [],
    glosses: ['to read'],
  });
  expect(none).toBeUndefined();
  expect(person?.senses[1]).toMatchObject({
    tags: ['hon'],
    glosses: ['person', 'lady', 'gentleman'],
  });
  expect(be?.headword).toBe('いる');
});

test('has an entry for every word that the analyser can offer', async () => {
  const phrase =
    '田中さんの子どもは、こうえんでＴシャツとＣＤを三本かっちゃったんだよね';
  const words = [...phrase]
    .flatMap((_, offset) => analyser.alternatives(phrase, offset))
    .filter(
      ({ kind }) => kind === 'word' || kind === 'name' || kind === 'particle',
    )
    .map(({ lemma, lemmaReading }) => ({ lemma, reading: lemmaReading }));
  expect(words.length).toBeGreaterThan(80);
  expect(await dictionary.entries(words)).toMatchObject(words);
});

test('leaves remarks on the character out of its meanings', async () => {
  const kanji = await dictionary.kanji(['一', '働']);
  expect(kanji.map(one => one?.meanings)).toEqual([['one'], ['work']]);
});

test('describes kanji', async () => {
  expect(await dictionary.kanji(['あ', '山'])).toEqual([
    undefined,
    {
      char: '山',
      meanings: ['mountain'],
      onReadings: ['サン', 'セン'],
      kunReadings: ['やま'],
      grade: 1,
      strokeCount: 3,
    },
  ]);
});

test('finds entries by any spelling or reading, the commonest first', async () => {
  const found = await dictionary.withForms(['解る', '', 'いる', '"']);
  expect(found.map(entries => entries[0]?.lemma)).toEqual([
    '分かる',
    undefined,
    '居る',
    undefined,
  ]);
});

test('ranks words without gaps, and neither particles nor names', async () => {
  expect(
    (await dictionary.ranked(19_999, 20_001)).map(entry => entry.rank),
  ).toEqual([19_999, 20_000, 20_001]);
  const unranked = await dictionary.entries([
    { lemma: 'は', reading: 'は' },
    { lemma: '田中', reading: 'たなか' },
  ]);
  expect(unranked.map(entry => entry?.rank)).toEqual([null, null]);
});

describe('search', () => {
  test.each([
    ['食べる', '食べる'],
    ['たべる', '食べる'],
    ['taberu', '食べる'],
    ['taber', '食べる'],
    ['eat', '食べる'],
    ['To Eat', '食べる'],
    ['としょか', '図書館'],
    ['librar', '図書館'],
    ['ﾃﾚﾋﾞ', 'テレビ'],
    ['Tōkyō', '東京'],
    ['shimbun', '新聞'],
    ['water', '水'],
    ['thank you', 'ありがとう'],
  ])('%s finds %s first', async (query, headword) => {
    const [first] = await dictionary.entries(
      await dictionary.search(query, 20),
    );
    expect(first.headword).toBe(headword);
  });

  test('fills the limit for one letter, each entry once', async () => {
    const entries = await dictionary.entries(await dictionary.search('s', 30));
    expect(new Set(entries.map(entry => entry.id)).size).toBe(30);
  });

  test('takes query syntax as plain text', async () => {
    expect(await dictionary.search('cat OR xylophone', 5)).toEqual([]);
    const unit = fc.constantFrom(
      ...'"*^:()-+{}\'\\%_ \0a猫①',
      'NEAR',
      ' AND ',
      '\ud842',
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async query => {
        expect((await dictionary.search(query, 3)).length).toBeLessThanOrEqual(
          3,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
