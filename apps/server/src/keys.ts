/** Derives all the server's signing and hashing from the one TOKEN_SECRET. */
import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';

export interface Keys {
  accessToken: KeyObject;
  /** A keyed hash, so that a copy of the database gives away no short code or address. */
  digest(purpose: string, value: string): string;
}

export function deriveKeys(secret: string): Keys {
  const digest: Keys['digest'] = (purpose, value) =>
    createHmac('sha256', secret)
      .update(`${purpose}\n${value}`)
      .digest('base64url');
  return {
    accessToken: createSecretKey(digest('key', 'access token'), 'base64url'),
    digest,
  };
}
