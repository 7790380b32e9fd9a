/** What holds for every route: errors, limits, CORS and logs. And crash reports. */
import { describe, expect, onTestFinished, test } from 'vitest';

import { author, crash } from '../../../test/support/sampleRows';
import { startTestServer } from '../../../test/support/testServer';
import { newEmail, password, serverForFile, signUp } from './support';

const preview = 'http://localhost:8081';
const log: string[] = [];
const server = serverForFile(() => ({
  env: { LOG_LEVEL: 'info', CORS_ORIGINS: preview },
  logStream: { write: line => log.push(line) },
}));

test.each([
  [400, 'invalid_request', '/auth/login', '{"email":'],
  [400, 'invalid_request', '/auth/login', undefined],
  [404, 'not_found', '/nowhere', {}],
  [413, 'too_large', '/auth/login', { email: 'a'.repeat(70_000) }],
  [503, 'apple_not_configured', '/auth/apple', { identityToken: 'any' }],
])('answers %i %s at %s', async (status, code, path, body) => {
  expect(await server.call('POST', path, body)).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
});

test('lets only the named origins call it from a browser', async () => {
  async function preflight(origin: string) {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (
      await fetch(`${server.url}/account`, { method: 'OPTIONS', headers })
    ).headers;
  }
  const allowed = await preflight(preview);
  expect(allowed.get('access-control-allow-origin')).toBe(preview);
  expect(allowed.get('access-control-allow-methods')).toContain('DELETE');
  expect(
    (await preflight('http://example.com')).has('access-control-allow-origin'),
  ).toBe(false);
});

test.each([
  ['ignores', '', [200, 429, 429]],
  ['believes', '127.0.0.1', [200, 429, 200]],
])(
  'the limit for each client %s a forwarded address with proxies "%s"',
  async (_verb, TRUSTED_PROXIES, expected) => {
    const { url, close } = await startTestServer({
      env: { AUTH_CALLS_PER_HOUR: '1', TRUSTED_PROXIES },
    });
    onTestFinished(close);
    const statuses = [];
    for (const client of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
      const response = await fetch(`${url}/auth/password/forgot`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': client,
        },
        body: JSON.stringify({ email: newEmail() }),
      });
      statuses.push(response.status);
    }
    expect(statuses).toEqual(expected);
  },
);

test('logs hold no secret, address or text, even when a query fails', async () => {
  const { email, accessToken, refreshToken, post } = await signUp(server.url);
  await server.query(
    'alter table sync_rows add constraint broken check (false)',
  );
  const reply = await post('/sync/push', { rows: [author('秘密')] });
  expect(reply).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });

  const logged = log.join('');
  expect(logged).toContain('request failed');
  const secrets = [
    email,
    password,
    accessToken,
    refreshToken,
    '秘密',
    'remoteAddress',
  ];
  expect(secrets.filter(secret => logged.includes(secret))).toEqual([]);
});

describe('crash reports', () => {
  test('are stored with nothing but their day, even from a signed-in caller', async () => {
    await (await signUp(server.url)).post('/diagnostics', crash);
    expect(await server.query('select * from crash_reports')).toEqual([
      { id: expect.any(String), received_on: expect.any(Date), report: crash },
    ]);
  });

  test.each([
    { message: 'Cannot read it' },
    { userId: '1' },
    { errorType: 'a@example.com' },
  ])('are refused with %j', async extra => {
    expect(
      await server.post('/diagnostics', { ...crash, ...extra }),
    ).toMatchObject({ code: 'invalid_request' });
  });
});
