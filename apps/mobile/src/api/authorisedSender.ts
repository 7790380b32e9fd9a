/** Sends calls as the signed-in user. A 401 gets one shared refresh and one replay. */
import { tokens, type Session } from '@surayomi/contract';

import { ApiError, hasErrorCode } from './apiError';
import type { SessionStore } from './sessionStore';
import { readReply, type Call, type Transport } from './transport';

export function createAuthorisedSender(
  transport: Transport,
  sessions: SessionStore,
): (call: Call) => Promise<string> {
  const refreshes = new Map<string, Promise<void>>();

  /** A call begun for one account never goes on with another's token. */
  function sessionOf(userId: string | undefined): Session {
    const session = sessions.current();
    if (!session || session.user.id !== userId) {
      throw new ApiError('unauthorised');
    }
    return session;
  }

  async function rotate(refreshToken: string): Promise<void> {
    const renewed = await transport
      .send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } })
      .then(body => readReply(tokens, body))
      .catch(error => {
        // Only a refusal ends the session; a lost connection or a 5xx keeps it.
        if (hasErrorCode(error, 'unauthorised')) {
          return null;
        }
        throw error;
      });
    const session = sessions.current();
    if (session?.refreshToken === refreshToken) {
      await (renewed
        ? sessions.save({ ...session, ...renewed })
        : sessions.clear());
    }
  }

  async function renew({ refreshToken, user }: Session): Promise<Session> {
    if (sessionOf(user.id).refreshToken === refreshToken) {
      const refresh =
        refreshes.get(refreshToken) ??
        rotate(refreshToken).finally(() => refreshes.delete(refreshToken));
      refreshes.set(refreshToken, refresh);
      await refresh;
    }
    return sessionOf(user.id);
  }

  async function sendAs(session: Session, call: Call): Promise<string> {
    try {
      return await transport.send(call, session.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorised')) {
        throw error;
      }
      return transport.send(call, (await renew(session)).accessToken);
    }
  }

  return async call => {
    const session = sessionOf(sessions.current()?.user.id);
    try {
      return await sendAs(session, call);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        await sessions.reportAccountDeleted(session.user.id);
      }
      throw error;
    }
  };
}
