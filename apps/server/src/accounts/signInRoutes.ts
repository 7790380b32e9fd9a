/** The /auth routes, which need no access token. */
import {
  appleNonceReply,
  appleRequest,
  forgotPasswordRequest,
  loginRequest,
  refreshRequest,
  registerRequest,
  resetPasswordRequest,
  session,
  tokens,
} from '@surayomi/contract';

import type { Context } from '../context';
import { done, doneResponse, type Api } from '../http/api';
import { issueNonce, loginWithApple } from './apple/signIn';
import { forgotPassword, resetPassword } from './passwords';
import { endSession, refreshSession } from './sessions';
import { login, register } from './signIn';

/** Give these a scope of their own: they share one limit for each client address. */
export function signInRoutes(api: Api, context: Context): void {
  const limit = {
    name: 'auth calls',
    attempts: context.settings.AUTH_CALLS_PER_HOUR,
    minutes: 60,
  };
  api.addHook('onRequest', request => context.limiter.spend(limit, request.ip));

  const response = { 200: session };
  api.post(
    '/auth/register',
    { schema: { body: registerRequest, response } },
    ({ body }) => register(context, body),
  );
  api.post(
    '/auth/login',
    { schema: { body: loginRequest, response } },
    ({ body }) => login(context, body),
  );
  api.post(
    '/auth/apple/nonce',
    { schema: { response: { 200: appleNonceReply } } },
    async () => ({ nonce: await issueNonce(context) }),
  );
  api.post(
    '/auth/apple',
    { schema: { body: appleRequest, response } },
    ({ body }) => loginWithApple(context, body),
  );
  api.post(
    '/auth/password/forgot',
    { schema: { body: forgotPasswordRequest, response: doneResponse } },
    ({ body }) => done(forgotPassword(context, body.email)),
  );
  api.post(
    '/auth/password/reset',
    { schema: { body: resetPasswordRequest, response } },
    ({ body }) => resetPassword(context, body),
  );
}

export function sessionRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/refresh',
    { schema: { body: refreshRequest, response: { 200: tokens } } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );
  api.post(
    '/auth/logout',
    { schema: { body: refreshRequest, response: doneResponse } },
    ({ body }) => done(endSession(context.db, body.refreshToken)),
  );
}
