/** Stores the achievements that the learner has reached, each with its time and the texts that it involves. */
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';

import { findStreaks, longestStreak } from '../../lib/achievements/streaks';
import { studyDayOf } from '../../lib/achievements/studyDay';
import {
  kinds,
  tiersOf,
  type Achievement,
  type Kind,
  type Tier,
} from '../../lib/achievements/tiers';
import { derivedId } from '../../lib/ids';
import { isAnyOf } from '../bulk';
import { finishes } from '../schema/library';
import type { Transaction } from '../transaction';
import { isKnown, readProgress, type Progress } from './progress';

/** When a goal was reached and with which texts. It comes from the acts themselves, so every device agrees. */
type History = (goal: number) => Omit<Achievement, 'code'>;

async function streakHistory(
  { now }: Transaction,
  { days }: Progress,
): Promise<History> {
  const streaks = findStreaks(days);
  return goal => {
    const [first] = streaks.filter(streak => streak.length >= goal);
    const { day } = first[goal - 1];
    const time = day < studyDayOf(now).day ? parseISO(`${day}T12`) : now;
    return { textIds: [], unlockedAt: time.toISOString() };
  };
}

/** An imported list can reach every tier at once, so one pass finds each goal's word and each text's first. */
async function wordHistory({ db, now }: Transaction): Promise<History> {
  const goals = tiersOf('words').map(tier => tier.goal);
  const marks = await db.values<
    [place: number, textId: string | null, knownAt: string | null]
  >(sql`
    with known as (
      select row_number() over (order by known_at) as place, first_text_id, known_at
      from words where ${isKnown})
    select place, null, known_at from known where ${isAnyOf(sql`place`, goals)}
    union all select min(place), first_text_id, null from known group by first_text_id
    order by 1, 3`);
  return goal => {
    const passed = marks.filter(([place]) => place <= goal);
    const [, , knownAt] = passed[passed.length - 1];
    return {
      textIds: passed.flatMap(([, textId]) => textId ?? []),
      unlockedAt: knownAt ?? now.toISOString(),
    };
  };
}

async function textHistory({ db }: Transaction): Promise<History> {
  const finished = await db
    .select()
    .from(finishes)
    .orderBy(finishes.finishedAt);
  return goal => ({
    textIds: finished.slice(0, goal).map(finish => finish.id),
    unlockedAt: finished[goal - 1].finishedAt,
  });
}

const histories = {
  streak: streakHistory,
  words: wordHistory,
  texts: textHistory,
};

/** Gives those that are new. One stays when its figure falls again, unless the marking that earned it is undone. */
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

  for (const kind of kinds) {
    const reached = tiersOf(kind).filter(
      ({ code, goal }) => goal <= best[kind] && !held.has(code),
    );
    if (reached.length > 0) {
      const history = await histories[kind](tx, progress);
      unlocked.push(
        ...reached.map(tier => ({ ...tier, ...history(tier.goal) })),
      );
    }
  }
  await tx.save(
    'achievements',
    unlocked.map(({ code, textIds, unlockedAt }) => ({
      rowId: derivedId('achievements', code),
      payload: { code, textIds, unlockedAt },
    })),
  );
  return unlocked;
}
