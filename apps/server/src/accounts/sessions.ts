/** Opens, checks, renews and ends sign-ins. */
import type { Session, Tokens } from '@surayomi/contract';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { minutesFromNow, unexpired } from '../db/expiry';
import { Refusal } from '../http/refusal';
import type { Keys } from '../keys';
import { sha256 } from './hashes';
import { sessions, type UserRecord } from './tables';
import {
  firstRefreshToken,
  ownerOf,
  readAccessToken,
  signAccessToken,
  successorOf,
  type Caller,
} from './tokens';
import { accountDeleted, publicUser, wasDeleted } from './users';

const IDLE_MINUTES = 180 * 24 * 60;
const asCaller = { userId: sessions.userId, sessionId: sessions.id };

/** A token holds until its successor is used, in case the reply that carried it was lost. */
function heldBy(refreshToken: string): SQL | undefined {
  const hash = sha256(refreshToken);
  return or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash));
}

async function noSession(db: Queryable, userId?: string): Promise<Refusal> {
  return userId && (await wasDeleted(db, userId))
    ? accountDeleted()
    : new Refusal('unauthorised', 'The token is missing, expired or revoked.');
}

export async function openSession(
  db: Queryable,
  keys: Keys,
  user: UserRecord,
): Promise<Session> {
  const refreshToken = firstRefreshToken(user.id);
  const [caller] = await db
    .insert(sessions)
    .values({
      userId: user.id,
      tokenHash: sha256(refreshToken),
      expiresAt: minutesFromNow(IDLE_MINUTES),
    })
    .returning(asCaller);
  return {
    accessToken: await signAccessToken(keys, caller),
    refreshToken,
    user: publicUser(user),
  };
}

/** Asks the database too, so that a sign-out, reset or deletion takes hold at once. */
export async function authenticate(
  { db, keys }: Context,
  accessToken: string,
): Promise<Caller> {
  const caller = await readAccessToken(keys, accessToken);
  if (
    !caller ||
    (await db.$count(sessions, eq(sessions.id, caller.sessionId))) === 0
  ) {
    throw await noSession(db, caller?.userId);
  }
  return caller;
}

export async function refreshSession(
  { db, keys }: Context,
  refreshToken: string,
): Promise<Tokens> {
  const successor = successorOf(keys, refreshToken);
  const [caller] = await db
    .update(sessions)
    .set({
      tokenHash: sha256(successor),
      previousTokenHash: sha256(refreshToken),
      expiresAt: minutesFromNow(IDLE_MINUTES),
    })
    .where(and(heldBy(refreshToken), unexpired(sessions)))
    .returning(asCaller);
  if (!caller) {
    throw await noSession(db, ownerOf(refreshToken));
  }
  return {
    accessToken: await signAccessToken(keys, caller),
    refreshToken: successor,
  };
}

export async function endSession(
  db: Queryable,
  refreshToken: string,
): Promise<void> {
  await db.delete(sessions).where(heldBy(refreshToken));
}

export async function endSessionsOf(
  db: Queryable,
  userId: string,
  exceptId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        exceptId ? ne(sessions.id, exceptId) : undefined,
      ),
    );
}
