/** Marking many words at once, and undoing it. */
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { readProgress } from '../../src/db/achievements/progress';
import { unlockAchievements } from '../../src/db/achievements/unlock';
import {
  markWords,
  readMarkings,
  undoMarking,
} from '../../src/db/level/markings';
import { readUnknownWords } from '../../src/db/level/wordsToLearn';
import {
  readStatuses,
  setWordStatus,
  updateWordCards,
} from '../../src/db/words/vocab';

const cat = { lemma: '猫', reading: 'ねこ' };
const fish = { lemma: '魚', reading: 'さかな' };
const dog = { lemma: '犬', reading: 'いぬ' };
const bird = { lemma: '鳥', reading: 'とり' };

let learner, text;
const read = job => learner.database.read(job);
function write(job) {
  learner.clock.now += 1000;
  return learner.database.write(job);
}
const mark = (words, status, onProgress) =>
  write(tx =>
    markWords(
      tx,
      { kind: 'wordList', subject: null, status, words },
      onProgress,
    ),
  );
const undo = ({ key }) => write(tx => undoMarking(tx, key));
const statuses = async () =>
  (await read(db => readStatuses(db, [cat, fish, dog, bird]))).join();
const everything = () =>
  read(async db => [
    await db.values(sql`
      select lemma, id, status, due_at, interval_days, ease, first_phrase_id, known_at
      from words where seen_count > 0 or id is not null order by key`),
    await db.values(sql`select * from text_stats`),
    await readMarkings(db),
  ]);

beforeEach(async () => {
  learner = await openTestLearner();
  text = await learner.addText('動物', '猫と魚。犬が走る。馬も走る。');
  await write(async tx => {
    await setWordStatus(tx, [cat], 'known');
    await updateWordCards(tx, [fish], () => ({
      status: 'learning',
      dueAt: '2027-02-01T00:00:00.000Z',
      intervalDays: 8,
      ease: 2.5,
    }));
  });
});

describe('marking many words', () => {
  test('never lowers a status or resets a schedule', async () => {
    const marking = await mark([cat, fish, dog, bird], 'learning');
    expect(marking.wordCount).toBe(2);
    expect(await statuses()).toBe('known,learning,learning,learning');
    expect(await mark([cat, fish], 'learning')).toBeNull();
  });

  test.each(['known', 'learning'])('as %s is undone exactly', async status => {
    const before = await everything();
    const marking = await mark(
      [cat, fish, ...(await learner.dictionary.ranked(1, 1200))],
      status,
    );
    expect(await everything()).not.toEqual(before);
    expect(await undo(marking)).toBe(marking.wordCount);
    expect(await everything()).toEqual(before);
    expect(await undo(marking)).toBe(0);
  });

  test('is undone without touching what the learner did since', async () => {
    const marking = await mark([dog, bird], 'learning');
    await write(tx => setWordStatus(tx, [dog], 'known'));
    expect(await undo(marking)).toBe(1);
    expect(await statuses()).toBe('known,learning,known,unknown');
  });

  test('is undone with the achievements that it earned, and no others', async () => {
    await write(unlockAchievements);
    const before = await read(readProgress);
    const marking = await mark(
      await learner.dictionary.ranked(1, 600),
      'known',
    );
    expect(await write(unlockAchievements)).not.toEqual([]);
    await undo(marking);
    expect(before.achievements).toHaveLength(1);
    expect(await read(readProgress)).toEqual(before);
  });

  test('stores nothing when it fails halfway', async () => {
    const before = await everything();
    const failing = mark(
      await learner.dictionary.ranked(1, 1200),
      'known',
      share => {
        if (share > 0.5) {
          throw new Error('Disk full');
        }
      },
    );
    await expect(failing).rejects.toThrow('Disk full');
    expect(await everything()).toEqual(before);
  });
});

test.each([
  [0, ''],
  [1, '犬 走る'],
  [undefined, '犬 馬 走る'],
])(
  'the rest of a text up to phrase %s is its unknown words: %s',
  async (lastIndex, expected) => {
    const rest = await read(db => readUnknownWords(db, text.id, lastIndex));
    expect(rest.map(word => word.lemma).join(' ')).toBe(expected);
  },
);
