/** Proves that an account's address is its owner's. */
import type { User } from '@surayomi/contract';

import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { codeMail } from './codeMail';
import { countCodeRequest, issueCode, redeemCode } from './codes';
import { publicUser, readUser, updateUser } from './users';

export async function sendVerificationCode(
  context: Context,
  userId: string,
): Promise<void> {
  const { email } = await readUser(context.db, userId);
  if (!email) {
    throw new Refusal('invalid_request', 'This account has no address.');
  }
  await countCodeRequest(context, 'verify', email);
  const code = await issueCode(context, 'verify', userId);
  await context.mailer.send(codeMail('verify', email, code)).catch(err => {
    context.log.error({ err }, 'sending mail failed');
    throw new Refusal(
      'mail_unavailable',
      'The code could not be sent. Try again later.',
    );
  });
}

export async function verifyEmail(
  context: Context,
  userId: string,
  code: string,
): Promise<User> {
  await redeemCode(context, 'verify', userId, code);
  return publicUser(
    await updateUser(context.db, userId, { emailVerified: true }),
  );
}
