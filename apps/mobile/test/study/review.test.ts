/** Drawing a sitting, and storing its answers. */
import { beforeEach, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { kanji, studyDays, words } from '../../src/db/schema/study';
import { readCards, readTally } from '../../src/db/study/cards';
import { drawSitting, storeAnswer } from '../../src/db/study/review';
import { scopeAfter } from '../../src/lib/review/scope';

const cat = { lemma: '猫', reading: 'ねこ' };
const fish = { lemma: '魚', reading: 'さかな' };
const dog = { lemma: '犬', reading: 'いぬ' };
const allWords = { deck: 'words' };

let learner;
beforeEach(async () => {
  learner = await openTestLearner();
  await learner.addText('猫', '猫と魚。猫と犬。猫と魚と鳥。');
});

const draw = (scope = allWords) =>
  learner.database.read(db =>
    drawSitting(db, learner.dictionary, scope, learner.clock.now),
  );
const drawn = async scope =>
  (await draw(scope)).map(card => card.lemma).join(' ');
const tally = (scope = allWords) =>
  learner.database.read(db => readTally(db, scope, learner.clock.now));
const answer = (card, given) =>
  learner.database.write(tx => storeAnswer(tx, card, given));

test('draws due words first, then new ones by frequency, within the filter', async () => {
  await learner.mark([dog], 'learning');
  await learner.mark([fish], 'known');
  const other = await learner.addText('鳥', '鳥と鳥と猫。');

  expect(await drawn()).toBe('犬 猫 鳥');
  expect(await drawn({ deck: 'words', status: 'learning' })).toBe('犬');
  expect(await drawn({ deck: 'words', status: 'unknown' })).toBe('猫 鳥');
  expect(await drawn({ deck: 'words', status: 'known' })).toBe('');
  expect(await drawn({ deck: 'words', textId: other.id })).toBe('鳥 猫');
});

test('makes a card due from the first minute of its day', async () => {
  const [card] = await draw();
  await answer(card, 'good');

  learner.clock.now = +new Date(2027, 0, 8, 23, 59);
  expect(await tally()).toMatchObject({
    learning: 1,
    due: 0,
    next: { count: 1 },
  });
  learner.clock.now = +new Date(2027, 0, 9, 0, 0);
  expect(await tally()).toMatchObject({ due: 1, next: null });
});

test('serves 400 overdue cards twenty at a time', async () => {
  await learner.mark(await learner.dictionary.ranked(5001, 5400), 'learning');
  const first = await draw();
  for (const card of first) {
    await answer(card, 'good');
  }
  expect(first).toHaveLength(20);
  expect((await tally()).due).toBe(380);
  expect((await draw()).map(card => card.entry.id)).not.toContain(
    first[0].entry.id,
  );
});

test('draws chosen words in their order, due or not, once each', async () => {
  await answer((await draw())[0], 'good');
  await learner.mark([fish], 'known');
  const scope = { deck: 'chosenWords', words: [dog, fish, cat, dog] };
  expect(await drawn(scope)).toBe('犬 猫');
  expect(await drawn(scopeAfter(scope, [dog]))).toBe('猫');
});

test.each([
  ['words', words],
  ['kanji', kanji],
])(
  'stores an answer to %s with its study day, and takes it back exactly',
  async (deck, table) => {
    const cards = () => learner.database.read(db => readCards(db, { deck }));
    const before = await cards();
    const [card] = await draw({ deck });

    const takeBack = await answer(card, 'again');
    expect((await cards())[0]).toMatchObject({
      lemma: '猫',
      count: 3,
      card: { status: 'learning', intervalDays: 1 },
    });
    expect(await learner.database.read(async db => db.$count(studyDays))).toBe(
      1,
    );

    await learner.database.write(takeBack);
    expect(await cards()).toEqual(before);
    const rows = await learner.database.read(async db =>
      db.select().from(table),
    );
    expect(rows.filter(row => row.id !== null)).toEqual([]);
  },
);
