/** The level check, taken by simulated learners. */
import { beforeAll, describe, expect, test } from 'vitest';

import { median } from '../../../../test/bench/runner/suite';
import { openTestLearner } from '../../../../test/support/testLearner';
import { setWordStatus } from '../../src/db/words/vocab';
import { levelOf, QUESTIONS, startingPoints } from '../../src/lib/level/check';
import { drawQuestion, makeOffer } from '../../src/services/level/levelCheck';
import { models, seededRandom, simulateLearner } from './learners';

const SIZES = [300, 1000, 3000, 6000, 12_000];
const LEARNERS_OF_EACH_SIZE = 12;

let learner, ranked;
beforeAll(async () => {
  learner = await openTestLearner();
  ranked = await learner.dictionary.ranked(1, 100_000);
});

async function takeCheck(start, says, random) {
  const dictionary = {
    ranked: async (from, to) => ranked.slice(Math.max(0, from - 1), to),
  };
  const answers = [];
  while (answers.length < QUESTIONS) {
    const entry = await drawQuestion(dictionary, start, answers, random());
    answers.push({ entry, rank: entry.rank, known: says(entry.rank) });
  }
  return answers;
}

describe('on simulated learners, who pick a starting point blindly and slip on one answer in forty', () => {
  test.each(Object.keys(models))(
    '%s: the median estimate is within a fifth, and nine in ten offered words are known',
    { timeout: 120_000 },
    async name => {
      const random = seededRandom(2027);
      const errors = [];
      const precisions = [];
      const coverages = [];
      for (const size of SIZES) {
        let [offered, right] = [0, 0];
        for (let turn = 0; turn < LEARNERS_OF_EACH_SIZE; turn++) {
          const knows = simulateLearner(
            models[name],
            size,
            ranked.length,
            random,
          );
          const start = Object.keys(startingPoints)[turn % 3];
          const says = rank => knows(rank) !== random() < 1 / QUESTIONS;
          const level = levelOf(start, await takeCheck(start, says, random));
          errors.push(Math.abs(level.size / size - 1));
          offered += level.confidentRank;
          right += ranked
            .slice(0, level.confidentRank)
            .filter(({ rank }) => knows(rank)).length;
        }
        precisions.push(right / offered);
        coverages.push(right / LEARNERS_OF_EACH_SIZE / size);
      }
      const figures = {
        error: median(errors),
        precision: Math.min(...precisions),
        coverage: median(coverages),
      };
      console.info(name, figures);
      expect(figures.error).toBeLessThan(0.2);
      expect(figures.precision).toBeGreaterThan(0.9);
      expect(figures.coverage).toBeGreaterThan(0.2);
    },
  );
});

describe('the check', () => {
  test.each([true, false])(
    'never repeats a word, even when every answer is %s',
    async known => {
      const answers = await takeCheck(
        'intermediate',
        () => known,
        seededRandom(1),
      );
      expect(new Set(answers.map(({ rank }) => rank)).size).toBe(QUESTIONS);
    },
  );

  test('offers nothing to someone who knew no word', async () => {
    const answers = await takeCheck('advanced', () => false, seededRandom(1));
    expect(await makeOffer(learner, 'advanced', answers)).toEqual({
      size: 0,
      entries: [],
    });
  });

  test('offers confirmed words, but none that was denied or is already marked', async () => {
    const answers = await takeCheck(
      'beginner',
      rank => rank <= 1200,
      seededRandom(1),
    );
    const [denied, learning, known, untouched] = ranked.slice(20);
    answers[0] = { entry: denied, rank: denied.rank, known: false };
    await learner.database.write(async tx => {
      await setWordStatus(tx, [learning], 'learning');
      await setWordStatus(tx, [known], 'known');
    });

    const { entries } = await makeOffer(learner, 'beginner', answers);
    const offered = entry => entries.filter(({ id }) => id === entry.id).length;
    expect([denied, learning, known, untouched].map(offered)).toEqual([
      0, 0, 0, 1,
    ]);
    expect(answers.map(({ entry }) => offered(entry))).toEqual(
      answers.map(answer => Number(answer.known)),
    );
  });
});
