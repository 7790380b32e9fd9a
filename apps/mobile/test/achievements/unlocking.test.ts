/** Unlocking achievements as the learner acts. */
import { startOfDay } from 'date-fns/startOfDay';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { row } from '../../../../dev/seed/rows';
import { openFakeLearner } from '../../../../test/sync/fakeLearner';
import { word } from '../../../../test/sync/support';
import { readGrowth, readProgress } from '../../src/db/achievements/progress';
import { recordStudyDay } from '../../src/db/achievements/studyDays';
import { setWordStatus } from '../../src/db/words/vocab';
import { derivedId } from '../../src/lib/ids';
import {
  UNLOCK_AFTER_MS,
  watchAchievements,
} from '../../src/services/study/achievements';

const DAY = 86_400_000;
const [textA, textB] = [crypto.randomUUID(), crypto.randomUUID()];

let learner;
let announced;
beforeEach(async () => {
  learner = await openFakeLearner({ now: () => Date.now() });
  vi.useFakeTimers({ now: new Date(2027, 0, 8, 12), shouldAdvanceTime: true });
  announced = [];
  watchAchievements(learner, tier => announced.push(tier.code));
});
afterEach(() => vi.useRealTimers());

async function earned() {
  await vi.advanceTimersByTimeAsync(UNLOCK_AFTER_MS);
  const { achievements } = await learner.database.read(readProgress);
  return Object.fromEntries(achievements.map(one => [one.code, one.textIds]));
}

function mark(lemmas, textId, status = 'known') {
  const source = textId && { textId, phraseId: textId };
  const words = [...lemmas].map(lemma => ({ lemma, reading: '', source }));
  return learner.database.write(tx => setWordStatus(tx, words, status));
}

test('names the texts of the words that reached each goal, and announces it once', async () => {
  await learner.sync.now();
  await mark('一二三四五六七八九', textA);
  expect(await earned()).toEqual({ 'words-1': [textA] });
  for (const status of ['known', 'unknown', 'known']) {
    await mark('十', textB, status);
    expect(await earned()).toEqual({
      'words-1': [textA],
      'words-10': [textA, textB],
    });
  }
  expect(announced).toEqual(['words-1', 'words-10']);
});

test('announces only the highest of several tiers reached at once', async () => {
  await learner.sync.now();
  await mark('一二三四五六七八九十');
  expect(await earned()).toEqual({ 'words-1': [], 'words-10': [] });
  expect(announced).toEqual(['words-10']);
});

test('announces a goal whose act was still being stored when a look began', async () => {
  await learner.sync.now();
  learner.database.read(
    () => new Promise(resolve => setTimeout(resolve, 2 * UNLOCK_AFTER_MS)),
  );
  await Promise.all([
    mark('猫'),
    vi.advanceTimersByTimeAsync(2 * UNLOCK_AFTER_MS),
  ]);
  expect(await earned()).toEqual({ 'words-1': [] });
  expect(announced).toEqual(['words-1']);
});

test('unlocks a streak on its third day', async () => {
  await learner.sync.now();
  for (const expected of [{}, {}, { 'streak-3': [] }]) {
    vi.setSystemTime(Date.now() + DAY);
    await learner.database.write(recordStudyDay);
    expect(await earned()).toEqual(expected);
  }
  expect(announced).toEqual(['streak-3']);
});

test('unlocks what arrives by sync in silence', async () => {
  await learner.sync.now();
  await learner.api.push([
    word('猫', 'known'),
    row('finishes', { finishedAt: new Date().toISOString() }, textA),
  ]);
  await learner.sync.now();
  expect(await earned()).toEqual({ 'words-1': [], 'texts-1': [textA] });
  expect(announced).toEqual([]);
});

test('waits for the first sync, which may bring the achievement itself', async () => {
  const theirs = {
    code: 'words-1',
    textIds: [textB],
    unlockedAt: '2026-01-01T00:00:00.000Z',
  };
  await learner.api.push([
    row('achievements', theirs, derivedId('achievements', theirs.code)),
  ]);
  await mark('猫', textA);
  expect(await earned()).toEqual({});
  await learner.sync.now();
  expect(await earned()).toEqual({ 'words-1': [textB] });
  expect(announced).toEqual([]);
});

test('adds up the known words of each day', async () => {
  for (const lemmas of ['一', '二', '三四', '', '五']) {
    vi.setSystemTime(Date.now() + DAY);
    await mark(lemmas);
  }
  const today = startOfDay(Date.now()).getTime();
  expect(await learner.database.read(db => readGrowth(db, today, 3))).toEqual([
    2, 4, 4, 5,
  ]);
});
