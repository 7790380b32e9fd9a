/** The /account routes, by which a signed-in user looks after their account. */
import {
  accountChanges,
  changePasswordRequest,
  user,
  verifyEmailRequest,
} from '@surayomi/contract';

import type { Context } from '../context';
import { done, doneResponse, type Api } from '../http/api';
import { changePassword } from './passwords';
import { deleteUser, publicUser, readUser, updateUser } from './users';
import { sendVerificationCode, verifyEmail } from './verification';

export function accountRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: user };

  api.get('/account', { schema: { response } }, ({ caller }) =>
    readUser(db, caller.userId).then(publicUser),
  );
  api.patch(
    '/account',
    { schema: { body: accountChanges, response } },
    ({ caller, body }) => updateUser(db, caller.userId, body).then(publicUser),
  );
  api.delete('/account', { schema: { response: doneResponse } }, ({ caller }) =>
    done(deleteUser(context, caller.userId)),
  );
  api.post(
    '/account/email/code',
    { schema: { response: doneResponse } },
    ({ caller }) => done(sendVerificationCode(context, caller.userId)),
  );
  api.post(
    '/account/email/verify',
    { schema: { body: verifyEmailRequest, response } },
    ({ caller, body }) => verifyEmail(context, caller.userId, body.code),
  );
  api.post(
    '/account/password',
    { schema: { body: changePasswordRequest, response: doneResponse } },
    ({ caller, body }) => done(changePassword(context, caller, body)),
  );
}
