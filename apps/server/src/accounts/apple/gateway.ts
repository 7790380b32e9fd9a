/** Talks to Apple: checks identity tokens against its keys, and takes and withdraws grants. */
import { createPrivateKey } from 'node:crypto';

import { createRemoteJWKSet, SignJWT } from 'jose';
import { z } from 'zod';

import type { Settings } from '../../settings';
import {
  appleOrigin,
  verifyIdentityToken,
  type AppleIdentity,
} from './identityToken';

export interface AppleGateway {
  /** Null for a token that is not Apple's, not for this app or expired. Throws if Apple is down. */
  verify(identityToken: string): Promise<AppleIdentity | null>;
  /** Trades the sign-in's code for the refresh token that `revoke` needs. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

const TIMEOUT_MS = 5_000;
const grant = z.object({ refresh_token: z.string() });

/** Null when the settings leave Sign in with Apple out. */
export function appleGatewayFrom(
  settings: Settings,
  origin = appleOrigin,
): AppleGateway | null {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID,
    APPLE_KEY_ID,
    APPLE_PRIVATE_KEY,
  } = settings;
  if (!clientId || !APPLE_PRIVATE_KEY) {
    return null;
  }
  const privateKey = createPrivateKey(
    APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'),
  );
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: TIMEOUT_MS,
  });

  const post = async (
    path: string,
    fields: Record<string, string>,
  ): Promise<string> => {
    const clientSecret = await new SignJWT({
      iss: APPLE_TEAM_ID,
      sub: clientId,
      aud: appleOrigin,
    })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error('Apple refused the call'), {
        code: `APPLE_${response.status}`,
      });
    }
    return body;
  };

  return {
    verify: identityToken =>
      verifyIdentityToken(identityToken, appleKeys, clientId),
    async exchange(code) {
      const body = await post('/auth/token', {
        code,
        grant_type: 'authorization_code',
      });
      return grant.parse(JSON.parse(body)).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
