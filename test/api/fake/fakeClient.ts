/** An ApiClient with no server: rows in memory, canned AI replies, and trouble on request. */
import {
  changePasswordRequest,
  chatRequest,
  crashReport,
  explainRequest,
  forgotPasswordRequest,
  loginRequest,
  registerRequest,
  resetPasswordRequest,
  verifyEmailRequest,
  type AccountExport,
  type ChatReply,
  type CrashReport,
  type ExplainReply,
} from '@surayomi/contract';
import type { z } from 'zod';

import type { ApiClient } from '../../../apps/mobile/src/api/apiClient';
import { ApiError, hasErrorCode } from '../../../apps/mobile/src/api/apiError';
import type { SessionStore } from '../../../apps/mobile/src/api/sessionStore';
import { FakeBackend, type FakeAccount } from './fakeBackend';
import { suffer, type Trouble } from './trouble';

export interface FakeClient extends ApiClient {
  /** Set its fields to make calls slow, fail or be refused. */
  readonly trouble: Trouble;
  readonly crashReports: CrashReport[];
}

function checked<Request>(
  schema: z.ZodType<Request>,
  request: Request,
): Request {
  const { data, error } = schema.safeParse(request);
  if (error) {
    throw new ApiError('invalid_request', error.message);
  }
  return data;
}

function cannedExplanation(sentence: string): ExplainReply {
  return {
    parts: [{ text: sentence, reading: '', meaning: 'A canned meaning' }],
    grammarPoints: [{ pattern: 'は', explanation: 'A canned grammar point' }],
    translation: 'A canned translation',
  };
}

const cannedChatReply: ChatReply = { reply: 'いいですね。', corrections: [] };

function withoutApple(): never {
  throw new ApiError('apple_not_configured');
}

function exportOf({ user, rows }: FakeAccount): AccountExport {
  return {
    format: 'surayomi-export',
    version: 1,
    exportedAt: new Date().toISOString(),
    user,
    rows: rows.live(),
  };
}

/** Clients given the same `backend` are devices of one service. */
export function createFakeClient(
  sessions: SessionStore,
  backend = new FakeBackend(),
): FakeClient {
  const trouble: Trouble = { delayMs: 0, failWith: null };
  const crashReports: CrashReport[] = [];

  function open<Reply>(
    answer: () => Reply,
    signal?: AbortSignal,
  ): Promise<Reply> {
    return suffer(trouble, signal).then(answer);
  }

  function authorised<Reply>(
    answer: (account: FakeAccount) => Reply,
    signal?: AbortSignal,
  ): Promise<Reply> {
    const session = sessions.current();
    return open(() => answer(backend.authenticate(session)), signal).catch(
      async error => {
        if (session && hasErrorCode(error, 'account_deleted')) {
          await sessions.reportAccountDeleted(session.user.id);
        } else if (
          session === sessions.current() &&
          hasErrorCode(error, 'unauthorised')
        ) {
          await sessions.clear();
        }
        throw error;
      },
    );
  }

  return {
    trouble,
    crashReports,

    register: credentials =>
      open(() => backend.register(checked(registerRequest, credentials))),
    login: credentials =>
      open(() => {
        const { email, password } = checked(loginRequest, credentials);
        const account = backend.find(email);
        if (account?.password !== password) {
          throw new ApiError('wrong_credentials');
        }
        return backend.openSession(account);
      }),
    appleNonce: () => open(withoutApple),
    loginWithApple: () => open(withoutApple),
    logout: refreshToken => open(() => backend.endSession(refreshToken)),
    forgotPassword: request =>
      open(() => {
        const { email } = checked(forgotPasswordRequest, request);
        backend.issueCode(backend.find(email), 'reset');
      }),
    resetPassword: request =>
      open(() => {
        const { email, code, password } = checked(
          resetPasswordRequest,
          request,
        );
        const account = backend.redeemCode(backend.find(email), 'reset', code);
        account.password = password;
        account.refreshTokens.clear();
        return backend.openSession(account);
      }),

    account: () => authorised(({ user }) => user),
    updateAccount: changes =>
      authorised(account => (account.user = { ...account.user, ...changes })),
    sendVerificationCode: () =>
      authorised(account => backend.issueCode(account, 'verify')),
    verifyEmail: request =>
      authorised(account => {
        const { code } = checked(verifyEmailRequest, request);
        return backend.redeemCode(account, 'verify', code).user;
      }),
    changePassword: request =>
      authorised(account => {
        const change = checked(changePasswordRequest, request);
        if (change.currentPassword !== account.password) {
          throw new ApiError('wrong_password');
        }
        account.password = change.newPassword;
        account.refreshTokens = new Set([
          sessions.current()?.refreshToken ?? '',
        ]);
      }),
    exportData: () => authorised(account => JSON.stringify(exportOf(account))),
    deleteAccount: () =>
      authorised(account => {
        backend.delete(account);
        return account.user.id;
      }).then(sessions.reportAccountDeleted, error =>
        hasErrorCode(error, 'account_deleted')
          ? undefined
          : Promise.reject(error),
      ),

    push: (sent, signal) =>
      authorised(
        ({ rows }) => ({ results: sent.map(row => rows.push(row)) }),
        signal,
      ),
    pull: (since, signal) => authorised(({ rows }) => rows.pull(since), signal),
    serverClockOffset: () => 0,

    explain: (request, signal) =>
      authorised(
        () => cannedExplanation(checked(explainRequest, request).sentence),
        signal,
      ),
    chat: (request, signal) =>
      authorised(() => {
        checked(chatRequest, request);
        return cannedChatReply;
      }, signal),

    sendDiagnostics: report =>
      open(() => {
        crashReports.push(checked(crashReport, report));
      }),
  };
}
