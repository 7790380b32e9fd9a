/** Finding a word in a text. */
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { findIndexes, findMatches } from '../../src/db/texts/find';
import { inContext, writtenSpan } from '../../src/lib/reading/soughtTokens';

const { database, addText } = await openTestLearner();
const text = await addText(
  '題',
  '魚を食べた。猫がいる。何も食べない。100%の力。İİのTokyoへ行く。𠮟られても食べる。',
);
await addText('別', '猫が食べる。');

const matches = (query, page = { offset: 0, limit: 40 }) =>
  database.read(db => findMatches(db, text.id, query, page));
const marked = match => inContext(match.content, match).join('|');

test.each([
  ['食べる', ['魚を|食べた|。', '何も|食べない|。', '𠮟られても|食べる|。']],
  ['ねこ', ['|猫|がいる。']],
  ['neko', ['|猫|がいる。']],
  ['%', ['100|%|の力。']],
  ['tokyo', ['İİの|Tokyo|へ行く。']],
  ['犬', []],
])('finds %s in this text alone', async (query, expected) => {
  const found = await matches(query);
  expect(found.map(marked)).toEqual(expected);
  expect(await database.read(db => findIndexes(db, text.id, query))).toEqual(
    found.map(match => match.index),
  );
});

test('each page knows how many matches there are in all', async () => {
  expect(await matches('食べる', { offset: 1, limit: 1 })).toMatchObject([
    { index: 2, total: 3 },
  ]);
});

test('a text stored between this one and its later phrase is left out', async () => {
  const first = await addText('前', '犬が走った。');
  await addText('間', '鳥が走った。');
  const later = await addText('後', '馬は走らない。');
  await database.write(({ db }) =>
    db.run(
      sql`update phrases set text_id = ${first.id}, phrase_index = 1 where text_id = ${later.id}`,
    ),
  );
  expect(await database.read(db => findIndexes(db, first.id, '走る'))).toEqual([
    0, 1,
  ]);
});

describe('a match in a long phrase', () => {
  const around = (before, after) => {
    const content = `${before}猫${after}`;
    return inContext(content, writtenSpan(content, '猫'));
  };

  test.each([
    ['　黒い', '黒い'],
    ['「黒い', '「黒い'],
    ['「待って！」と私は叫んだが、', '…と私は叫んだが、'],
    ['散歩をして、川のそばで寝ている', '…川のそばで寝ている'],
  ])('after %j is led in by %j', (before, shown) => {
    expect(around(before, 'あ'.repeat(30))[0]).toBe(shown);
  });

  test('stays near the start, and no character is halved', () => {
    expect(around('𠮟'.repeat(99), '𠮟'.repeat(99))).toEqual([
      `…${'𠮟'.repeat(10)}`,
      '猫',
      `${'𠮟'.repeat(25)}…`,
    ]);
  });

  test('shows more of what leads up to it when little follows', () => {
    expect(around('あ'.repeat(99), '。')[0]).toBe(`…${'あ'.repeat(25)}`);
  });

  test('stands on one line', () => {
    expect(around('白い\n', '\nだ')).toEqual(['白い ', '猫', ' だ']);
  });
});
