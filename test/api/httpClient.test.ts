/** The real client against a server that misbehaves on cue. */
import type { ServerResponse } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createHttpClient } from '../../apps/mobile/src/api/httpClient';
import { createSessionStore } from '../../apps/mobile/src/api/sessionStore';
import { createTransport } from '../../apps/mobile/src/api/transport';
import { memoryKeyStore } from '../../dev/device/memoryKeyStore';
import { serve } from '../../dev/listen';
import { author, crash, sampleSession } from '../support/sampleRows';
import { failure } from './support';

type Answer = [status: number, body: unknown] | 'drop';
type Script = (
  path: string,
  token: string,
  response: ServerResponse,
) => Answer | Promise<Answer>;

const session = sampleSession('first');
const renewed = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const expired: Answer = [401, { code: 'unauthorised', message: 'Expired' }];

async function scripted(script: Script) {
  const calls: string[] = [];
  const { url, stop } = await serve(async (request, response) => {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    calls.push(`${request.url} ${token}`.trim());
    const answer = await script(request.url!, token, response);
    if (answer === 'drop') {
      response.destroy();
    } else {
      const [status, body] = answer;
      response
        .writeHead(status)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  onTestFinished(stop);
  const sessions = createSessionStore(memoryKeyStore());
  const onDeleted = vi.fn();
  sessions.onAccountDeleted(onDeleted);
  await sessions.save(session);
  return {
    url,
    calls,
    sessions,
    onDeleted,
    api: createHttpClient({ baseUrl: url, sessions }),
  };
}

function withExpiredToken(refresh: () => Answer | Promise<Answer>) {
  return scripted((path, token) => {
    if (path === '/auth/refresh') {
      return refresh();
    }
    return token === session.accessToken ? expired : [200, session.user];
  });
}

test('simultaneous 401s share one refresh', async () => {
  const { api, calls, sessions } = await withExpiredToken(() => [200, renewed]);
  const users = await Promise.all([
    api.account(),
    api.account(),
    api.account(),
  ]);
  expect(users).toEqual(Array(3).fill(session.user));
  expect(calls.filter(call => call === '/auth/refresh')).toHaveLength(1);
  expect(sessions.current()).toEqual({ ...session, ...renewed });
});

test('a call is replayed only once', async () => {
  const { api, calls } = await scripted(path =>
    path === '/auth/refresh' ? [200, renewed] : expired,
  );
  expect(await failure(api.account())).toBe('unauthorised');
  expect(calls).toEqual([
    '/account first-access',
    '/auth/refresh',
    '/account new-access',
  ]);
});

test('a refused refresh signs out and wipes nothing', async () => {
  const { api, sessions, onDeleted } = await withExpiredToken(() => expired);
  expect(await failure(api.account())).toBe('unauthorised');
  expect(sessions.current()).toBeNull();
  expect(onDeleted).not.toHaveBeenCalled();
});

test('a refresh can bring the news of a deletion', async () => {
  const { api, onDeleted } = await withExpiredToken(() => [
    401,
    { code: 'account_deleted', message: 'Gone' },
  ]);
  expect(await failure(api.account())).toBe('account_deleted');
  expect(onDeleted).toHaveBeenCalledWith(session.user.id);
});

test.each<[string, Answer]>([
  ['unreachable', 'drop'],
  ['unreachable', [502, '<h1>Bad Gateway</h1>']],
  ['internal', [500, { code: 'internal', message: 'Oops' }]],
  ['bad_reply', [200, '<h1>Hotel Wi-Fi</h1>']],
])('a refresh that ends as %s keeps the session', async (code, answer) => {
  const { api, sessions } = await withExpiredToken(() => answer);
  expect(await failure(api.account())).toBe(code);
  expect(sessions.current()).toEqual(session);
});

test.each(['/sync/push', '/auth/refresh'])(
  'rows are not replayed into an account that signed in during %s',
  async during => {
    const second = sampleSession('second');
    const client = await scripted(async (path): Promise<Answer> => {
      if (path === during) {
        await client.sessions.save(second);
      }
      return path === '/auth/refresh' ? [200, renewed] : expired;
    });
    expect(await failure(client.api.push([author('漱石')]))).toBe(
      'unauthorised',
    );
    expect(client.calls.filter(call => call.startsWith('/sync'))).toEqual([
      '/sync/push first-access',
    ]);
    expect(client.sessions.current()).toEqual(second);
  },
);

test('a refresh that lands after a sign-out does not sign back in', async () => {
  const client = await withExpiredToken(async (): Promise<Answer> => {
    await client.sessions.clear();
    return [200, renewed];
  });
  expect(await failure(client.api.account())).toBe('unauthorised');
  expect(client.sessions.current()).toBeNull();
});

test("a captive portal's page does not pass for a deletion", async () => {
  const { api, onDeleted } = await scripted(() => [
    200,
    '<h1>Hotel Wi-Fi</h1>',
  ]);
  expect(await failure(api.deleteAccount())).toBe('bad_reply');
  expect(onDeleted).not.toHaveBeenCalled();
});

test('a push reply short of results and a cut-off export are bad replies', async () => {
  const { api } = await scripted(path => [
    200,
    path === '/export'
      ? '{"format":"surayomi-export","rows":['
      : { results: [] },
  ]);
  expect(await failure(api.push([author('漱石')]))).toBe('bad_reply');
  expect(await failure(api.exportData())).toBe('bad_reply');
});

test('a crash report goes without a token', async () => {
  const { api, calls } = await scripted(() => [200, { ok: true }]);
  await api.sendDiagnostics(crash);
  expect(calls).toEqual(['/diagnostics']);
});

test("learns how far the device's clock is from the server's", async () => {
  const hour = 3_600_000;
  const { api } = await scripted((_path, _token, response) => {
    response.setHeader(
      'server-time',
      new Date(Date.now() + hour).toISOString(),
    );
    return [200, session.user];
  });
  expect(api.serverClockOffset()).toBeNull();
  await api.account();
  expect(api.serverClockOffset()! / hour).toBeCloseTo(1);
});

test('silence is a timeout, not a lost connection', async () => {
  const { url } = await scripted(() => new Promise(() => {}));
  expect(
    await failure(createTransport(url).send({ url: '/', timeout: 20 })),
  ).toBe('timeout');
});

test('so is a failure at the deadline, which is all that Android reports', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const { url } = await scripted(() => {
    vi.setSystemTime(Date.now() + 30_000);
    return 'drop';
  });
  expect(
    await failure(createTransport(url).send({ url: '/', timeout: 30_000 })),
  ).toBe('timeout');
});
