/** The real ApiClient: each operation's route, and the schema its reply must meet. */
import {
  accountExport,
  appleNonceReply,
  chatReply,
  doneReply,
  explainReply,
  pullReply,
  pushReply,
  session,
  user,
} from '@surayomi/contract';
import { z } from 'zod';

import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';
import { createAuthorisedSender } from './authorisedSender';
import type { SessionStore } from './sessionStore';
import { createTransport, readReply, type Call } from './transport';

interface HttpClientOptions {
  baseUrl: string;
  sessions: SessionStore;
}

const AI_TIMEOUT_MS = 30_000;
/** A novel's phrases are megabytes in one row, and must get through a slow connection. */
const TRANSFER_TIMEOUT_MS = 120_000;
const EXPORT_TIMEOUT_MS = 600_000;

const done = doneReply.transform(() => undefined);
/** A row that this version cannot read must not keep the learner from their data. */
const wholeExport = accountExport.extend({ rows: z.array(z.unknown()) });

function post(url: string, data: object = {}, options?: Call): Call {
  return { method: 'POST', url, data, ...options };
}

export function createHttpClient({
  baseUrl,
  sessions,
}: HttpClientOptions): ApiClient {
  const transport = createTransport(baseUrl);
  const sendAuthorised = createAuthorisedSender(transport, sessions);

  async function open<Reply>(
    call: Call,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    return readReply(schema, await transport.send(call));
  }

  async function authorised<Reply>(
    call: Call,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    return readReply(schema, await sendAuthorised(call));
  }

  async function exportData(): Promise<string> {
    const file = await sendAuthorised({
      url: '/export',
      timeout: EXPORT_TIMEOUT_MS,
    });
    readReply(wholeExport, file);
    return file;
  }

  async function deleteAccount(): Promise<void> {
    const userId = sessions.current()?.user.id ?? '';
    try {
      await authorised({ method: 'DELETE', url: '/account' }, done);
      await sessions.reportAccountDeleted(userId);
    } catch (error) {
      // An earlier try got through and its reply was lost.
      if (!hasErrorCode(error, 'account_deleted')) {
        throw error;
      }
    }
  }

  return {
    register: credentials => open(post('/auth/register', credentials), session),
    login: credentials => open(post('/auth/login', credentials), session),
    appleNonce: async () =>
      (await open(post('/auth/apple/nonce'), appleNonceReply)).nonce,
    loginWithApple: request => open(post('/auth/apple', request), session),
    logout: refreshToken => open(post('/auth/logout', { refreshToken }), done),
    forgotPassword: request =>
      open(post('/auth/password/forgot', request), done),
    resetPassword: request =>
      open(post('/auth/password/reset', request), session),

    account: () => authorised({ url: '/account' }, user),
    updateAccount: data =>
      authorised({ method: 'PATCH', url: '/account', data }, user),
    sendVerificationCode: () => authorised(post('/account/email/code'), done),
    verifyEmail: request =>
      authorised(post('/account/email/verify', request), user),
    changePassword: request =>
      authorised(post('/account/password', request), done),
    exportData,
    deleteAccount,

    push: (rows, signal) =>
      authorised(
        post('/sync/push', { rows }, { signal, timeout: TRANSFER_TIMEOUT_MS }),
        pushReply.refine(({ results }) => results.length === rows.length),
      ),
    pull: (since, signal) =>
      authorised(
        {
          url: '/sync/pull',
          params: { since },
          signal,
          timeout: TRANSFER_TIMEOUT_MS,
        },
        pullReply,
      ),
    serverClockOffset: transport.serverClockOffset,

    explain: (request, signal) =>
      authorised(
        post('/ai/explain', request, { signal, timeout: AI_TIMEOUT_MS }),
        explainReply,
      ),
    chat: (request, signal) =>
      authorised(
        post('/ai/chat', request, { signal, timeout: AI_TIMEOUT_MS }),
        chatReply,
      ),

    sendDiagnostics: report => open(post('/diagnostics', report), done),
  };
}
