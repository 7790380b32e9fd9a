/** Registering, signing in, and the life of a session. */
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  dump,
  httpCaller,
  newEmail,
  password,
  serverForFile,
  signUp,
  times,
} from './support';

const server = serverForFile();
const login = (email: string, given: string) =>
  server.post('/auth/login', { email, password: given });
const refresh = (refreshToken: string) =>
  server.post('/auth/refresh', { refreshToken });

describe('signing in', () => {
  test('of simultaneous registrations of one address, however written, one succeeds', async () => {
    const email = newEmail();
    const replies = await Promise.all(
      [email, ` ${email}　`, email.toUpperCase()].map(written =>
        server.call('POST', '/auth/register', { email: written, password }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test.each([
    { email: 'no address', password },
    { email: 'a\u0000@example.com', password },
    { email: 'a@example.com\r\nBcc: b@example.com', password },
    { email: 'a@example.com', password: 'seven77' },
    { email: 'a@example.com', password: 'x'.repeat(257) },
    { email: 'a@example.com' },
  ])('refuses bad registration %#', async body => {
    expect(await server.call('POST', '/auth/register', body)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  test('a password is the same however the keyboard composes it', async () => {
    const email = newEmail();
    await server.post('/auth/register', {
      email,
      password: 'がぎぐげごＡＢＣ',
    });
    expect(await login(email, 'がぎぐげごABC'.normalize('NFD'))).toMatchObject({
      user: { email },
    });
  });

  test('a wrong password and an unknown address get one answer', async () => {
    const { email } = await signUp(server.url);
    const wrong = await login(email, 'wrong');
    expect(wrong.code).toBe('wrong_credentials');
    expect(await login(newEmail(), 'wrong')).toEqual(wrong);
  });

  test('ten failures shut an address, through a restart, until the window ends', async () => {
    const { email } = await signUp(server.url);
    const guesses = await Promise.all(
      times(13, index => login(email, `guess ${index}`)),
    );
    expect(
      guesses.filter(({ code }) => code === 'wrong_credentials'),
    ).toHaveLength(10);
    await server.stop();
    await server.start();
    expect(await login(email, password)).toMatchObject({
      code: 'too_many_attempts',
    });
    await server.query('update attempts set expires_at = now()');
    expect(await login(email, 'wrong')).toMatchObject({
      code: 'wrong_credentials',
    });
    expect(await login(email, password)).toMatchObject({ user: { email } });
  });

  test('right passwords are not counted', async () => {
    const { email, user } = await signUp(server.url);
    const sessions = await Promise.all(times(12, () => login(email, password)));
    expect(sessions).toMatchObject(times(12, () => ({ user })));
  });

  test('the database holds no password or token', async () => {
    const { refreshToken } = await signUp(server.url);
    const stored = await dump(server);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(password);
    expect(stored).not.toContain(refreshToken.split('.')[1]);
  });
});

describe('sessions', () => {
  test('a refresh token holds until its successor is used', async () => {
    const { refreshToken: first, user } = await signUp(server.url);
    const lost = await refresh(first);
    const second = await refresh(first);
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(first);

    const third = await refresh(second.refreshToken);
    expect(await refresh(first)).toMatchObject({ code: 'unauthorised' });
    expect(
      await httpCaller(server.url, third.accessToken).get('/account'),
    ).toEqual(user);
  });

  test('signing out revokes both tokens, even after a refresh whose reply was lost', async () => {
    const { refreshToken, get } = await signUp(server.url);
    const lost = await refresh(refreshToken);
    await server.post('/auth/logout', { refreshToken });
    expect(await get('/account')).toMatchObject({ code: 'unauthorised' });
    expect(await refresh(lost.refreshToken)).toMatchObject({
      code: 'unauthorised',
    });
  });

  test('both tokens expire', async () => {
    const { refreshToken, get } = await signUp(server.url);
    vi.setSystemTime(Date.now() + 16 * 60_000);
    onTestFinished(() => {
      vi.useRealTimers();
    });
    expect(await get('/account')).toMatchObject({ code: 'unauthorised' });
    await server.query('update sessions set expires_at = now()');
    expect(await refresh(refreshToken)).toMatchObject({ code: 'unauthorised' });
  });

  test.each([
    ['GET', '/account'],
    ['PATCH', '/account'],
    ['DELETE', '/account'],
    ['POST', '/account/password'],
    ['POST', '/account/email/code'],
    ['POST', '/account/email/verify'],
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['GET', '/export'],
  ])('%s %s takes only a signed access token', async (method, path) => {
    const { accessToken, refreshToken } = await signUp(server.url);
    const unsigned = accessToken.replace(/[^.]+$/, '');
    for (const token of [undefined, refreshToken, unsigned]) {
      expect(
        await httpCaller(server.url, token).call(method, path),
      ).toMatchObject({ status: 401 });
    }
  });
});
