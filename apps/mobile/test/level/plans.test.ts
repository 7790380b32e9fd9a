/** The words to learn next, and the figures that they promise. */
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { readLibraryPlan, readPlan } from '../../src/db/level/wordsToLearn';
import { readTextSummary } from '../../src/db/texts/textSummaries';
import { nextGoal } from '../../src/lib/level/goal';
import { sharesOf } from '../../src/lib/level/shares';
import {
  comprehension,
  formatComprehension,
} from '../../src/lib/reading/comprehension';

let learner;
beforeEach(async () => {
  learner = await openTestLearner();
});
const read = job => learner.database.read(job);
const sum = counts => counts.reduce((total, count) => total + count, 0);

test('a goal reaches its target, and one word fewer would not', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 }),
      (knownCount, counts) => {
        counts.sort((a, b) => b - a);
        const wordCount = knownCount + sum(counts);
        const after = size =>
          comprehension(knownCount + sum(counts.slice(0, size)), wordCount);
        const target = after(0) < 92 ? 92 : 98;
        fc.pre(after(0) < target);
        const { size, figure } = nextGoal({ knownCount, wordCount }, counts);
        expect(figure).toBe(after(size));
        expect(figure).toBeGreaterThanOrEqual(target);
        expect(after(size - 1)).toBeLessThan(target);
      },
    ),
    { seed: 9 },
  );
});

test("learning a text's words gives the figure promised, goal after goal", async () => {
  const { id } = await learner.addText(
    '動物',
    `${'猫。'.repeat(50)}${'犬。'.repeat(9)}魚と魚と鳥と馬。`,
  );
  await learner.mark([{ lemma: '馬', reading: 'うま' }], 'learning');
  const summary = () => read(db => readTextSummary(db, id));
  const steps = [];
  for (let text = await summary(); text.comprehension < 100;) {
    const { words, figure } = await read(db => readPlan(db, text));
    await learner.mark(words, 'known');
    text = await summary();
    expect(text.comprehension).toBe(figure);
    steps.push(`${words.map(word => word.lemma).join('')} ${figure}`);
  }
  expect(steps).toEqual(['猫犬 93.7', '魚馬 98.4', '鳥 100']);
});

test('the best words come from unfinished texts, however a finished one outweighs them', async () => {
  const common = await learner.dictionary.ranked(1000, 1060);
  const done = await learner.addText(
    '完',
    common.map(({ headword }) => `${headword}。`.repeat(5)).join('') +
      '魚。'.repeat(9),
  );
  await learner.database.write(tx =>
    tx.save('finishes', [
      { rowId: done.id, payload: { finishedAt: tx.now.toISOString() } },
    ]),
  );
  await learner.addText('一', '猫と猫と犬と魚。');
  await learner.addText('二', '猫と犬と鳥。');
  await learner.mark([{ lemma: '鳥', reading: 'とり' }], 'known');

  const { words, ...figures } = await read(readLibraryPlan);
  expect(
    words.map(
      ({ lemma, count, textCount }) => `${lemma} ${count} in ${textCount}`,
    ),
  ).toEqual(['猫 3 in 2', '犬 2 in 2', '魚 1 in 1']);
  expect(figures).toEqual({ textCount: 2, current: 14.3, figure: 100 });
});

test('the three shares add up to 100', () => {
  const shares = sharesOf({ knownCount: 1, learningCount: 1, wordCount: 3 });
  expect(Object.values(shares).map(formatComprehension)).toEqual([
    '33.3%',
    '33.4%',
    '33.3%',
  ]);
});
