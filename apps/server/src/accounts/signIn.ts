/** Creating an account and signing in, by address and password. */
import type { Credentials, Session } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { Refusal } from '../http/refusal';
import { codeMail } from './codeMail';
import { issueCode } from './codes';
import { hashPassword } from './hashes';
import { tryPassword } from './passwords';
import { openSession } from './sessions';
import { users } from './tables';
import { findUserByEmail } from './users';

export async function register(
  context: Context,
  { email, password }: Credentials,
): Promise<Session> {
  const { db, keys, mailer, inBackground } = context;
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .insert(users)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw new Refusal('email_taken', 'This address already has an account.');
  }
  const code = await issueCode(context, 'verify', user.id);
  inBackground('sending mail', mailer.send(codeMail('verify', email, code)));
  return openSession(db, keys, user);
}

function wrongCredentials(): Refusal {
  return new Refusal(
    'wrong_credentials',
    'The address or the password is wrong.',
  );
}

export async function login(
  context: Context,
  { email, password }: Credentials,
): Promise<Session> {
  const user = await findUserByEmail(context.db, email);
  const isRight = await tryPassword(
    context,
    email,
    user?.passwordHash,
    password,
  );
  if (!user || !isRight) {
    throw wrongCredentials();
  }
  return inTransaction(context.db, async tx => {
    // A reset while the password was being checked must end this session too.
    const [current] = await tx
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('share');
    if (current?.passwordHash !== user.passwordHash) {
      throw wrongCredentials();
    }
    return openSession(tx, context.keys, current);
  });
}
