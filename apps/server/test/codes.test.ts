/** Codes by mail: verifying an address and resetting a password. */
import { expect, onTestFinished, test, vi } from 'vitest';

import { startMailCatcher } from '../../../dev/backend/mailCatcher';
import { startTestServer } from '../../../test/support/testServer';
import { newEmail, serverForFile, signUp, times } from './support';

const server = serverForFile();
const newPassword = 'another password';
const forgot = (email: string) =>
  server.call('POST', '/auth/password/forgot', { email });
const reset = (email: string, code: string) =>
  server.post('/auth/password/reset', { email, code, password: newPassword });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const refused = { code: 'invalid_code' };

async function resetCode(email: string) {
  await forgot(email);
  return server.codeFor(email, /Reset/);
}

test('registering mails a code, which may be typed full-width', async () => {
  const { email, post } = await signUp(server.url);
  const code = await server.codeFor(email);
  const fullWidth = code.replace(
    /\d/g,
    digit => '０１２３４５６７８９'[Number(digit)],
  );
  expect(
    await post('/account/email/verify', { code: otherThan(code) }),
  ).toMatchObject(refused);
  expect(
    await post('/account/email/verify', { code: fullWidth }),
  ).toMatchObject({ emailVerified: true });
});

test('a code is stored hashed and works once, even when sent twice at once', async () => {
  const { email } = await signUp(server.url);
  const code = await resetCode(email);
  expect(
    JSON.stringify(await server.query('select code_hash from codes')),
  ).not.toContain(code);
  const replies = await Promise.all(times(3, () => reset(email, code)));
  expect(replies.filter(reply => reply.user)).toHaveLength(1);
});

test('a code expires', async () => {
  const { email } = await signUp(server.url);
  const code = await resetCode(email);
  await server.query(
    `update codes set expires_at = expires_at - interval '15 minutes'`,
  );
  expect(await reset(email, code)).toMatchObject(refused);
});

test('five wrong tries use a code up, and a new one works', async () => {
  const { email } = await signUp(server.url);
  const code = await resetCode(email);
  await Promise.all(times(5, () => reset(email, otherThan(code))));
  expect(await reset(email, code)).toMatchObject(refused);
  expect(await reset(email, await resetCode(email))).toMatchObject({
    user: { email },
  });
});

test('a code serves only its own purpose and account', async () => {
  const [first, second] = await Promise.all(times(2, () => signUp(server.url)));
  expect(
    await reset(first.email, await server.codeFor(first.email)),
  ).toMatchObject(refused);
  expect(await reset(first.email, await resetCode(second.email))).toMatchObject(
    refused,
  );
});

test('replies, up to and past the limit, do not tell who has an account', async () => {
  async function replies(email: string) {
    const seen = [await reset(email, '123456')];
    for (let count = 0; count < 6; count++) {
      seen.push(await forgot(email));
    }
    return seen;
  }
  const stranger = newEmail();
  const toStranger = await replies(stranger);
  expect(await replies((await signUp(server.url)).email)).toEqual(toStranger);
  expect(toStranger.slice(-2)).toMatchObject([
    { status: 200 },
    { status: 429 },
  ]);
  expect(server.mail.map(mail => mail.to)).not.toContain(stranger);
});

test('a reset lets the owner back in after too many wrong passwords', async () => {
  const { email } = await signUp(server.url);
  const login = () =>
    server.post('/auth/login', { email, password: newPassword });
  await Promise.all(times(10, login));
  await reset(email, await resetCode(email));
  expect(await login()).toMatchObject({ user: { email } });
});

test('mail goes out by SMTP, and registering works while that is down', async () => {
  const catcher = await startMailCatcher();
  const { url, close } = await startTestServer({
    env: { SMTP_URL: catcher.smtpUrl, LOG_LEVEL: 'silent' },
  });
  onTestFinished(close);
  const { email } = await signUp(url);
  await vi.waitUntil(() => catcher.mail.length, 20_000).finally(catcher.stop);
  expect(catcher.mail).toMatchObject([
    { to: email, text: expect.stringMatching(/^\d{6}$/m) },
  ]);

  const later = await signUp(url);
  expect(await later.pull()).toMatchObject({ rows: [] });
  expect(await later.post('/account/email/code')).toMatchObject({
    code: 'mail_unavailable',
  });
  expect(await later.post('/auth/password/forgot', { email })).toEqual({
    ok: true,
  });
});
