/** The form of access and refresh tokens. */
import { randomBytes } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import type { Keys } from '../keys';

/** Who is calling, and from which sign-in. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function signAccessToken(
  keys: Keys,
  { userId, sessionId }: Caller,
): Promise<string> {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime('15 minutes')
    .sign(keys.accessToken);
}

export function readAccessToken(
  keys: Keys,
  token: string,
): Promise<Caller | null> {
  return jwtVerify<{ sub: string; sid: string }>(token, keys.accessToken, {
    algorithms: ['HS256'],
  }).then(
    ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
    () => null,
  );
}

/** It names its user, so that it can be told "account deleted" when its session is gone. */
export function firstRefreshToken(userId: string): string {
  return `${userId}.${randomToken()}`;
}

export function ownerOf(refreshToken: string): string {
  return refreshToken.split('.')[0];
}

/** Derived, not drawn: a refresh that is repeated or arrives late gets the same answer. */
export function successorOf(keys: Keys, refreshToken: string): string {
  return `${ownerOf(refreshToken)}.${keys.digest('refresh token', refreshToken)}`;
}
