/** Stores the achievements that the learner has reached, each with its time and the texts that it involves. */
import { parseISO } from 'date-fns/parseISO';
import { max } from 'drizzle-orm';

import { findStreaks, longestStreak } from '../../lib/achievements/streaks';
import { studyDayOf } from '../../lib/achievements/studyDay';
import {
  tiers,
  type Achievement,
  type Kind,
  type Tier,
} from '../../lib/achievements/tiers';
import { derivedId } from '../../lib/ids';
import { finishes } from '../schema/library';
import { words } from '../schema/study';
import type { Transaction } from '../transaction';
import { isKnown, readProgress, type Progress } from './progress';

/** Taken from the acts that reached the goal, so that it is the same whenever and wherever it is worked out. */
type Story = (
  tx: Transaction,
  goal: number,
  progress: Progress,
) => Promise<Omit<Achievement, 'code'>>;

const stories: Record<Kind, Story> = {
  async streak({ now }, goal, { days }) {
    const [first] = findStreaks(days).filter(streak => streak.length >= goal);
    const { day } = first[goal - 1];
    const time = day < studyDayOf(now).day ? parseISO(`${day}T12`) : now;
    return { textIds: [], unlockedAt: time.toISOString() };
  },
  async words({ db, now }, goal) {
    const earliest = db
      .select({ textId: words.firstTextId, knownAt: words.knownAt })
      .from(words)
      .where(isKnown)
      .orderBy(words.knownAt, words.id)
      .limit(goal)
      .as('earliest');
    const sources = await db
      .select({ textId: earliest.textId, knownAt: max(earliest.knownAt) })
      .from(earliest)
      .groupBy(earliest.textId)
      .orderBy(max(earliest.knownAt));
    return {
      textIds: sources.flatMap(source => source.textId ?? []),
      unlockedAt: sources.at(-1)?.knownAt ?? now.toISOString(),
    };
  },
  async texts({ db }, goal) {
    const earliest = await db
      .select()
      .from(finishes)
      .orderBy(finishes.finishedAt)
      .limit(goal);
    return {
      textIds: earliest.map(finish => finish.id),
      unlockedAt: earliest[goal - 1].finishedAt,
    };
  },
};

/** Gives those that are new. What has been earned is never taken back. */
export async function unlockAchievements(
  tx: Transaction,
): Promise<(Tier & Achievement)[]> {
  const progress = await readProgress(tx.db);
  const best: Record<Kind, number> = {
    streak: longestStreak(progress.days),
    words: progress.wordsKnown,
    texts: progress.textsFinished,
  };
  const held = new Set(progress.achievements.map(({ code }) => code));
  const unlocked: (Tier & Achievement)[] = [];

  for (const tier of tiers) {
    const { code, kind, goal } = tier;
    if (goal <= best[kind] && !held.has(code)) {
      const payload = { code, ...(await stories[kind](tx, goal, progress)) };
      await tx.save('achievements', [
        { rowId: derivedId('achievements', code), payload },
      ]);
      unlocked.push({ ...tier, ...payload });
    }
  }
  return unlocked;
}
