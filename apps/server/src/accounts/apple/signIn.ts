/** Trades an Apple identity token for a session of our own. */
import type { AppleRequest, Session } from '@surayomi/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { minutesFromNow, unexpired } from '../../db/expiry';
import { Refusal } from '../../http/refusal';
import { openSession } from '../sessions';
import { appleNonces, users, type UserRecord } from '../tables';
import { randomToken } from '../tokens';
import { updateUser } from '../users';
import type { AppleGateway } from './gateway';
import type { AppleIdentity } from './identityToken';

const NONCE_MINUTES = 10;

function requireApple({ apple }: Context): AppleGateway {
  if (!apple) {
    throw new Refusal(
      'apple_not_configured',
      'Sign in with Apple is not set up on this server.',
    );
  }
  return apple;
}

export async function issueNonce(context: Context): Promise<string> {
  requireApple(context);
  const nonce = randomToken();
  await context.db
    .insert(appleNonces)
    .values({ nonce, expiresAt: minutesFromNow(NONCE_MINUTES) });
  return nonce;
}

async function redeemNonce(db: Queryable, nonce: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(appleNonces)
    .where(and(eq(appleNonces.nonce, nonce), unexpired(appleNonces)));
  return rowCount === 1;
}

/**
 * Makes the account with this address, or joins it if it is verified. Anyone
 * can register an address that is not theirs and wait for its owner to arrive.
 */
async function claimAddress(
  db: Queryable,
  appleSubject: string,
  email: string,
): Promise<UserRecord | undefined> {
  const [user] = await db
    .insert(users)
    .values({ appleSubject, email, emailVerified: true })
    .onConflictDoUpdate({
      target: users.email,
      set: { appleSubject },
      setWhere: and(eq(users.emailVerified, true), isNull(users.appleSubject)),
    })
    .returning();
  return user;
}

async function accountOf(
  db: Queryable,
  { subject, verifiedEmail }: AppleIdentity,
): Promise<UserRecord> {
  const [known] = await db
    .select()
    .from(users)
    .where(eq(users.appleSubject, subject));
  const user =
    known ??
    (verifiedEmail && (await claimAddress(db, subject, verifiedEmail)));
  if (user) {
    return user;
  }
  const [withoutAddress] = await db
    .insert(users)
    .values({ appleSubject: subject })
    .onConflictDoUpdate({
      target: users.appleSubject,
      set: { appleSubject: subject },
    })
    .returning();
  return withoutAddress;
}

export async function loginWithApple(
  context: Context,
  { identityToken, authorizationCode }: AppleRequest,
): Promise<Session> {
  const { db, keys, log, inBackground } = context;
  const apple = requireApple(context);
  const identity = await apple.verify(identityToken).catch(err => {
    log.error({ err }, "fetching Apple's keys failed");
    throw new Refusal(
      'unavailable',
      'Apple cannot be reached. Try again soon.',
    );
  });
  if (!identity || !(await redeemNonce(db, identity.nonce))) {
    throw new Refusal('apple_rejected', 'The identity token is not valid.');
  }
  const user = await accountOf(db, identity);
  if (authorizationCode) {
    inBackground(
      "taking Apple's grant",
      apple
        .exchange(authorizationCode)
        .then(appleRefreshToken =>
          updateUser(db, user.id, { appleRefreshToken }),
        ),
    );
  }
  return openSession(db, keys, user);
}
