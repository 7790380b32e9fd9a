/** Sign in with Apple, against a key server of our own. */
import { randomUUID } from 'node:crypto';

import { jwtVerify, type JWTPayload } from 'jose';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { serve } from '../../../dev/listen';
import { startTestServer, testEnv } from '../../../test/support/testServer';
import { appleGatewayFrom } from '../src/accounts/apple/gateway';
import { readSettings } from '../src/settings';
import { rsaKeys, startAppleStandIn } from './appleStandIn';
import { httpCaller, newEmail, serverForFile, signUp, times } from './support';

let apple: Awaited<ReturnType<typeof startAppleStandIn>>;
beforeAll(async () => {
  apple = await startAppleStandIn();
  return apple.stop;
});

const gatewayTo = (origin: string) =>
  appleGatewayFrom(
    readSettings({ ...testEnv('postgres://'), ...apple.env }),
    origin,
  );
const server = serverForFile(() => ({ apple: gatewayTo(apple.url) }));
const rejected = { code: 'apple_rejected' };

async function tokenFor(claims: JWTPayload, signer = {}) {
  const { nonce } = await server.post('/auth/apple/nonce');
  return apple.identityToken({ sub: randomUUID(), nonce, ...claims }, signer);
}

async function signIn(claims: JWTPayload, signer = {}) {
  return server.post('/auth/apple', {
    identityToken: await tokenFor(claims, signer),
  });
}

test('an account is keyed on the subject, with or without an address', async () => {
  const [sub, email] = [randomUUID(), newEmail()];
  const { user } = await signIn({
    sub,
    email: email.toUpperCase(),
    email_verified: 'true',
  });
  expect(user).toMatchObject({
    email,
    emailVerified: true,
    hasPassword: false,
  });
  expect(await signIn({ sub })).toMatchObject({ user });
  expect(await signIn({})).toMatchObject({ user: { email: null } });
});

test('simultaneous first sign-ins make one account', async () => {
  const claims = { sub: randomUUID(), email: newEmail(), email_verified: true };
  const sessions = await Promise.all(times(6, () => signIn(claims)));
  expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
});

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another app', { aud: 'com.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that is not ours', { nonce: 'made up' }],
])('rejects a token with %s', async (_fault, claims) => {
  expect(await signIn(claims)).toMatchObject(rejected);
});

test('rejects what Apple did not sign', async () => {
  expect(await signIn({}, { key: rsaKeys().privateKey })).toMatchObject(
    rejected,
  );
  expect(await signIn({}, { kid: 'unknown' })).toMatchObject(rejected);
  expect(
    await server.post('/auth/apple', { identityToken: 'nonsense' }),
  ).toMatchObject(rejected);
});

test('a nonce works once, and not after it expires', async () => {
  const [identityToken, late] = await Promise.all(times(2, () => tokenFor({})));
  expect(await server.post('/auth/apple', { identityToken })).toHaveProperty(
    'user',
  );
  expect(await server.post('/auth/apple', { identityToken })).toMatchObject(
    rejected,
  );
  await server.query('update apple_nonces set expires_at = now()');
  expect(
    await server.post('/auth/apple', { identityToken: late }),
  ).toMatchObject(rejected);
});

test('joins an account only when both sides have verified the address', async () => {
  const { email, user, post } = await signUp(server.url);
  const apart = { user: { email: null, hasPassword: false } };
  expect(await signIn({ email, email_verified: true })).toMatchObject(apart);

  await post('/account/email/verify', { code: await server.codeFor(email) });
  expect(await signIn({ email, email_verified: 'false' })).toMatchObject(apart);
  expect(await signIn({ email, email_verified: true })).toMatchObject({
    user: { id: user.id },
  });
  // A second Apple ID with the same address does not take the first one's place.
  expect(await signIn({ email, email_verified: true })).toMatchObject(apart);
});

test("deleting the account withdraws Apple's grant", async () => {
  const { accessToken } = await server.post('/auth/apple', {
    identityToken: await tokenFor({}),
    authorizationCode: 'abc',
  });
  const granted = () =>
    server.query('select from users where apple_refresh_token is not null');
  await vi.waitUntil(async () => (await granted()).length, 20_000);
  await httpCaller(server.url, accessToken).call('DELETE', '/account');
  await vi.waitUntil(() => apple.posts.length === 2, 20_000);

  expect(apple.posts).toMatchObject([
    { path: '/auth/token', code: 'abc', grant_type: 'authorization_code' },
    { path: '/auth/revoke', token: 'grant for abc' },
  ]);
  expect(
    await jwtVerify(apple.posts[1].client_secret, apple.teamKey),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: {
      iss: 'TEAM',
      sub: apple.env.APPLE_CLIENT_ID,
      aud: 'https://appleid.apple.com',
    },
  });
});

test("an outage at Apple is not blamed on the user's token", async () => {
  const down = await serve((_request, response) =>
    response.writeHead(503).end(),
  );
  const { url, close } = await startTestServer({
    apple: gatewayTo(down.url),
    env: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => close().then(down.stop));
  expect(
    await httpCaller(url).post('/auth/apple', {
      identityToken: await tokenFor({}),
    }),
  ).toMatchObject({ code: 'unavailable' });
});
