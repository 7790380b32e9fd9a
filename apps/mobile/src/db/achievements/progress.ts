/** How far the learner has come: days studied, words known and texts finished. */
import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';

import type { StudyDay } from '../../lib/achievements/streaks';
import type { Achievement } from '../../lib/achievements/tiers';
import type { Db } from '../orm';
import { finishes } from '../schema/library';
import { achievements, studyDays, words } from '../schema/study';

export interface Progress {
  /** The earliest first. */
  days: StudyDay[];
  wordsKnown: number;
  textsFinished: number;
  achievements: Achievement[];
}

export const isKnown = eq(words.status, 'known');

export async function readProgress(db: Db): Promise<Progress> {
  const { day, utcOffset } = studyDays;
  return {
    days: await db.select({ day, utcOffset }).from(studyDays).orderBy(day),
    wordsKnown: await db.$count(words, isKnown),
    textsFinished: await db.$count(finishes),
    achievements: await db.select().from(achievements),
  };
}

/** How many of today's known words were known at the end of each day, from `span` days ago to today. */
export async function readGrowth(
  db: Db,
  today: number,
  span: number,
): Promise<number[]> {
  const lastMoment = today + millisecondsInDay - 1;
  const daysAgo = sql`cast((${lastMoment} - unixepoch(known_at) * 1000) / ${millisecondsInDay} as integer)`;
  const gains = new Map(
    await db.values<[number, number]>(sql`
      select max(0, min(${span}, coalesce(${daysAgo}, ${span}))), count(*)
      from words where ${isKnown} group by 1`),
  );
  let total = 0;
  return Array.from(
    { length: span + 1 },
    (_, index) => (total += gains.get(span - index) ?? 0),
  );
}
