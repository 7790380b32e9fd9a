/** Mailed codes: random, stored hashed, single-use, expiring and limited in tries. */
import { randomInt } from 'node:crypto';

import { accountLimits } from '@surayomi/contract';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { minutesFromNow, unexpired } from '../db/expiry';
import { Refusal } from '../http/refusal';
import { codes } from './tables';

export type CodePurpose = (typeof codes.purpose.enumValues)[number];

const { codeLength, codeMinutes } = accountLimits;
const TRIES_PER_CODE = 5;
/** Each new code brings new tries, so these also bound guessing. */
const requestLimits: Limit[] = [
  { name: 'codes in an hour', attempts: 5, minutes: 60 },
  { name: 'codes in a day', attempts: 10, minutes: 24 * 60 },
];

export function invalidCode(): Refusal {
  return new Refusal('invalid_code', 'The code is wrong or has expired.');
}

export async function countCodeRequest(
  { limiter }: Context,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  for (const limit of requestLimits) {
    await limiter.spend(limit, `${purpose} ${email}`);
  }
}

/** Replaces the user's earlier code for the same purpose. */
export async function issueCode(
  { db, keys }: Context,
  purpose: CodePurpose,
  userId: string,
): Promise<string> {
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const fresh = {
    codeHash: keys.digest('code', userId + code),
    tries: 0,
    expiresAt: minutesFromNow(codeMinutes),
  };
  await db
    .insert(codes)
    .values({ userId, purpose, ...fresh })
    .onConflictDoUpdate({ target: [codes.userId, codes.purpose], set: fresh });
  return code;
}

export async function redeemCode(
  { db, keys }: Context,
  purpose: CodePurpose,
  userId: string,
  code: string,
): Promise<void> {
  const isRight = eq(codes.codeHash, keys.digest('code', userId + code));
  // One statement counts a wrong try or uses the code up, so parallel guesses gain nothing.
  const [tried] = await db
    .update(codes)
    .set({
      tries: sql`case when ${isRight} then ${TRIES_PER_CODE} else ${codes.tries} + 1 end`,
    })
    .where(
      and(
        eq(codes.userId, userId),
        eq(codes.purpose, purpose),
        lt(codes.tries, TRIES_PER_CODE),
        unexpired(codes),
      ),
    )
    .returning({ isRight });
  if (!tried?.isRight) {
    throw invalidCode();
  }
}
