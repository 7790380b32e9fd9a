/** One-way hashes: slow for passwords, quick for values too random to guess. */
import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export function sha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** Keyboards differ in how they write が or a full-width Ａ. */
function normalise(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password));
}

/** Takes as long without a hash as with one, so its time does not tell who has an account. */
export function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return passwordHash
    ? verify(passwordHash, normalise(password))
    : hashPassword(password).then(() => false);
}
