/** The server as an operator runs it: settings, several processes, shutdown, a database outage. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startMailCatcher } from '../../../dev/backend/mailCatcher';
import { administer } from '../../../dev/backend/postgres';
import { author } from '../../../test/support/sampleRows';
import { createScratchDatabase } from '../../../test/support/scratchDatabase';
import { spawnServer } from '../../../test/support/serverProcess';
import { startTestServer, testEnv } from '../../../test/support/testServer';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { httpCaller, signUp, times } from './support';

async function emptyDeployment() {
  const [database, mail] = await Promise.all([
    createScratchDatabase(),
    startMailCatcher(),
  ]);
  onTestFinished(() => mail.stop().then(database.drop));
  return { ...testEnv(database.url), SMTP_URL: mail.smtpUrl };
}

test('refuses to start on bad settings, naming each and quoting none', async () => {
  const env = {
    DATABASE_URL: '',
    TOKEN_SECRET: 'too-short',
    SMTP_URL: 'mail',
    MAIL_FROM: '',
    PORT: 'http',
  };
  const { code, output } = await spawnServer('main', env).exited;
  expect(code).toBe(1);
  expect(Object.keys(env).filter(name => !output.includes(name))).toEqual([]);
  expect(output).not.toContain('too-short');
});

test("Apple's settings come all together or not at all", () => {
  expect(() =>
    readSettings({
      ...testEnv('postgres://'),
      APPLE_CLIENT_ID: 'com.example.surayomi',
    }),
  ).toThrow('APPLE_PRIVATE_KEY');
});

test('several servers start together on an empty database and serve one user in turn', async () => {
  const settings = readSettings(await emptyDeployment());
  const servers = await Promise.all(times(4, () => startServer(settings)));
  servers.forEach(({ close }) => onTestFinished(close));

  const { refreshToken } = await signUp(servers[0].url);
  const { accessToken } = await httpCaller(servers[1].url).post(
    '/auth/refresh',
    { refreshToken },
  );
  const row = author('漱石');
  await httpCaller(servers[2].url, accessToken).push(row);
  expect(await httpCaller(servers[3].url, accessToken).pull()).toMatchObject({
    rows: [row],
  });
});

test('on SIGTERM it finishes the call under way, then exits cleanly', async () => {
  const server = spawnServer('main', await emptyDeployment());
  onTestFinished(async () => {
    await server.stop();
  });
  const url = await server.listening();
  const { accessToken, call } = await signUp(url);
  const push = request(`${url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(push, 'continue');

  const exited = server.stop();
  const isClosing = () =>
    call('GET', '/health').then(
      ({ status }) => status !== 200,
      () => true,
    );
  await vi.waitUntil(isClosing, 20_000);
  const [response] = await once(
    push.end(JSON.stringify({ rows: [author('漱石')] })),
    'response',
  );
  expect(await json(response)).toMatchObject({
    results: [{ outcome: 'stored' }],
  });
  expect(await exited).toMatchObject({ code: 0 });
});

test('a shutdown drops a call whose caller has hung up, and logs no error', async () => {
  const log = [];
  const hangUp = new AbortController();
  let identify;
  const verify = () =>
    new Promise(resolve => {
      identify = resolve;
      hangUp.abort();
    });
  const server = await startTestServer({
    env: { LOG_LEVEL: 'info' },
    logStream: { write: line => log.push(JSON.parse(line)) },
    apple: { verify },
  });
  onTestFinished(server.close);
  await expect(
    fetch(`${server.url}/auth/apple`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ identityToken: 'any' }),
      signal: hangUp.signal,
    }),
  ).rejects.toThrow('aborted');

  await server.stop();
  identify({ nonce: 'late' });
  expect(
    await vi.waitUntil(() => log.find(line => line.err), 20_000),
  ).toMatchObject({ level: 30, msg: 'request dropped' });
});

test('answers 503 while the database is away, and carries on when it is back', async () => {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const { call } = await signUp(server.url);
  const push = () => call('POST', '/sync/push', { rows: [author('漱石')] });
  const underWay = Promise.all(times(100, push));

  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user`,
    [name],
  );
  expect(
    (await underWay).filter(({ status }) => ![200, 503].includes(status)),
  ).toEqual([]);
  await expect
    .poll(() => call('GET', '/health'), { timeout: 20_000 })
    .toMatchObject({ status: 503, body: { code: 'unavailable' } });

  await administer(`alter database ${name} allow_connections true`);
  expect(await Promise.all(times(20, push))).toMatchObject(
    times(20, () => ({ status: 200 })),
  );
});

test('a start clears out what has expired, and only that', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await signUp(server.url);
  await server.query(
    'update sessions set expires_at = now(); update codes set expires_at = now()',
  );
  const { user } = await signUp(server.url);
  await server.stop();
  await server.start();
  expect(
    await server.query(
      'select user_id from sessions union all select user_id from codes',
    ),
  ).toEqual(times(2, () => ({ user_id: user.id })));
});
