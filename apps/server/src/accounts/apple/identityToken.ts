/** Checks an Apple identity token and reads who it names. */
import { emailField } from '@surayomi/contract';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const appleOrigin = 'https://appleid.apple.com';

export interface AppleIdentity {
  subject: string;
  nonce: string;
  /** Null when Apple gives no address, or does not vouch for it. */
  verifiedEmail: string | null;
}

const identityClaims = z
  .object({
    sub: z.string().min(1),
    nonce: z.string(),
    email: emailField.nullable().catch(null),
    email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  })
  .transform(claims => ({
    subject: claims.sub,
    nonce: claims.nonce,
    verifiedEmail: claims.email_verified ? claims.email : null,
  }));

/** jose's codes for a key set that could not be fetched. Its others blame the token. */
const keySetFailures = [
  'ERR_JOSE_GENERIC',
  'ERR_JWKS_TIMEOUT',
  'ERR_JWKS_INVALID',
];

export async function verifyIdentityToken(
  token: string,
  appleKeys: JWTVerifyGetKey,
  clientId: string,
): Promise<AppleIdentity | null> {
  try {
    const { payload } = await jwtVerify(token, appleKeys, {
      algorithms: ['RS256'],
      issuer: appleOrigin,
      audience: clientId,
      requiredClaims: ['exp'],
    });
    return identityClaims.safeParse(payload).data ?? null;
  } catch (error) {
    if (
      error instanceof errors.JOSEError &&
      !keySetFailures.includes(error.code)
    ) {
      return null;
    }
    throw error;
  }
}
