/** Trying, changing and resetting a password. */
import type {
  ChangePasswordRequest,
  ResetPasswordRequest,
  Session,
} from '@surayomi/contract';

import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { Refusal } from '../http/refusal';
import { codeMail } from './codeMail';
import { countCodeRequest, invalidCode, issueCode, redeemCode } from './codes';
import { hashPassword, passwordMatches } from './hashes';
import { endSessionsOf, openSession } from './sessions';
import type { Caller } from './tokens';
import { findUserByEmail, readUser, updateUser } from './users';

const wrongPasswords: Limit = {
  name: 'wrong passwords',
  attempts: 10,
  minutes: 15,
};

/** Counts a wrong password against `subject`. Past the limit even the right one is refused. */
export async function tryPassword(
  { limiter }: Context,
  subject: string,
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const isRight = await passwordMatches(passwordHash, password);
  // Judged after the slow hash: guesses sent together would all pass a check made before it.
  await (isRight
    ? limiter.check(wrongPasswords, subject)
    : limiter.spend(wrongPasswords, subject));
  return isRight;
}

export async function changePassword(
  context: Context,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const user = await readUser(context.db, userId);
  if (
    !(await tryPassword(context, userId, user.passwordHash, currentPassword))
  ) {
    throw new Refusal('wrong_password', 'The current password is wrong.');
  }
  const passwordHash = await hashPassword(newPassword);
  await inTransaction(context.db, async tx => {
    await updateUser(tx, userId, { passwordHash });
    await endSessionsOf(tx, userId, sessionId);
  });
}

async function mailResetCode(context: Context, email: string): Promise<void> {
  const user = await findUserByEmail(context.db, email);
  if (user) {
    const code = await issueCode(context, 'reset', user.id);
    await context.mailer.send(codeMail('reset', email, code));
  }
}

/** Neither the reply nor the time it takes depends on whether the address has an account. */
export async function forgotPassword(
  context: Context,
  email: string,
): Promise<void> {
  await countCodeRequest(context, 'reset', email);
  context.inBackground('sending mail', mailResetCode(context, email));
}

export async function resetPassword(
  context: Context,
  { email, code, password }: ResetPasswordRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    throw invalidCode();
  }
  await redeemCode(context, 'reset', user.id, code);
  await context.limiter.reset(wrongPasswords, email);
  return inTransaction(context.db, async tx => {
    const updated = await updateUser(tx, user.id, {
      passwordHash,
      emailVerified: true,
    });
    await endSessionsOf(tx, user.id);
    return openSession(tx, context.keys, updated);
  });
}
