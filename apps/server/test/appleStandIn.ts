/** Plays Apple on loopback: publishes a key, signs identity tokens and records grants. */
import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { SignJWT, type JWTPayload } from 'jose';

import { serve } from '../../../dev/listen';

export function rsaKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

export async function startAppleStandIn() {
  const signing = rsaKeys();
  const team = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const env = {
    APPLE_CLIENT_ID: 'com.example.surayomi',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: String(
      team.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ),
  };
  const keys = [
    {
      ...signing.publicKey.export({ format: 'jwk' }),
      kid: 'current',
      alg: 'RS256',
      use: 'sig',
    },
  ];
  const posts: Record<string, string>[] = [];

  const server = await serve(async (request, response) => {
    if (request.url === '/auth/keys') {
      response.end(JSON.stringify({ keys }));
      return;
    }
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    posts.push({ path: request.url!, ...fields });
    response.end(
      fields.code &&
        JSON.stringify({ refresh_token: `grant for ${fields.code}` }),
    );
  });

  function identityToken(
    claims: JWTPayload,
    { key = signing.privateKey, kid = 'current' } = {},
  ) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({
      iss: 'https://appleid.apple.com',
      aud: env.APPLE_CLIENT_ID,
      exp,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(key);
  }

  return { ...server, env, posts, identityToken, teamKey: team.publicKey };
}
