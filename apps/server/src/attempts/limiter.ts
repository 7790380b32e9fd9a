/** Limits how often a subject (a user, an address) may do something in a window of time. */
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { minutesFromNow, unexpired } from '../db/expiry';
import { Refusal } from '../http/refusal';
import type { Keys } from '../keys';
import { attempts } from './tables';

export interface Limit {
  name: string;
  attempts: number;
  minutes: number;
}

export interface Limiter {
  /** Counts one attempt, and refuses it with `too_many_attempts` if it is past the limit. */
  spend(limit: Limit, subject: string): Promise<void>;
  /** Refuses when no attempt is left, without counting one. */
  check(limit: Limit, subject: string): Promise<void>;
  reset(limit: Limit, subject: string): Promise<void>;
}

const tally = {
  count: attempts.count,
  secondsLeft: sql<number>`ceil(extract(epoch from ${attempts.expiresAt} - now()))::int`,
};

function tooMany(secondsLeft: number): Refusal {
  const message = `Too many attempts. Try again in ${Math.ceil(secondsLeft / 60)} min.`;
  return new Refusal('too_many_attempts', message, secondsLeft);
}

export function createLimiter(db: Database, keys: Keys): Limiter {
  const keyOf = (limit: Limit, subject: string): string =>
    keys.digest(`limit on ${limit.name}`, subject);

  return {
    async spend(limit, subject) {
      const expiresAt = minutesFromNow(limit.minutes);
      const [{ count, secondsLeft }] = await db
        .insert(attempts)
        .values({ key: keyOf(limit, subject), count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.key,
          set: {
            count: sql`case when ${unexpired(attempts)} then ${attempts.count} + 1 else 1 end`,
            expiresAt: sql`case when ${unexpired(attempts)} then ${attempts.expiresAt} else ${expiresAt} end`,
          },
        })
        .returning(tally);
      if (count > limit.attempts) {
        throw tooMany(secondsLeft);
      }
    },
    async check(limit, subject) {
      const [spent] = await db
        .select(tally)
        .from(attempts)
        .where(
          and(eq(attempts.key, keyOf(limit, subject)), unexpired(attempts)),
        );
      if (spent && spent.count >= limit.attempts) {
        throw tooMany(spent.secondsLeft);
      }
    },
    async reset(limit, subject) {
      await db.delete(attempts).where(eq(attempts.key, keyOf(limit, subject)));
    },
  };
}
