/** One suite for the real client and the fake, so that the fake cannot drift from the server. */
import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import type { ApiClient } from '../../apps/mobile/src/api/apiClient';
import { createHttpClient } from '../../apps/mobile/src/api/httpClient';
import {
  createSessionStore,
  type SessionStore,
} from '../../apps/mobile/src/api/sessionStore';
import { memoryKeyStore } from '../../dev/device/memoryKeyStore';
import { seedText } from '../../dev/seed/rows';
import { author, crash } from '../support/sampleRows';
import { startTestServer, type TestServer } from '../support/testServer';
import { FakeBackend } from './fake/fakeBackend';
import { createFakeClient } from './fake/fakeClient';
import { failure } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const backend = new FakeBackend();

interface Service {
  name: string;
  connect(sessions: SessionStore): ApiClient;
  codeFor(email: string, purpose: 'verify' | 'reset'): Promise<string>;
  restore(): Promise<unknown>;
}

const services: Service[] = [
  {
    name: 'real',
    connect: sessions => createHttpClient({ baseUrl: server.url, sessions }),
    codeFor: (email, purpose) =>
      server.codeFor(email, purpose === 'reset' ? /Reset/ : /Confirm/),
    restore: () => server.query('update users set sync_epoch = default'),
  },
  {
    name: 'fake',
    connect: sessions => createFakeClient(sessions, backend),
    codeFor: async (email, purpose) => backend.find(email)!.codes.get(purpose)!,
    restore: async () => backend.startNewEpoch(),
  },
];

describe.each(services)('the $name client', ({ connect, codeFor, restore }) => {
  function device() {
    const sessions = createSessionStore(memoryKeyStore());
    const onDeleted = vi.fn();
    sessions.onAccountDeleted(onDeleted);
    return { sessions, onDeleted, api: connect(sessions) };
  }

  async function twoDevices() {
    const credentials = {
      email: `${randomUUID()}@example.com`,
      password: 'first password',
    };
    const [phone, tablet] = [device(), device()];
    await phone.sessions.save(await phone.api.register(credentials));
    await tablet.sessions.save(await tablet.api.login(credentials));
    return { phone, tablet, ...credentials };
  }

  test('registers an address once, and signs in only with its password', async () => {
    const { phone, email, password } = await twoDevices();
    const { api } = device();
    const { user } = await api.login({
      email: ` ${email.toUpperCase()} `,
      password,
    });
    expect(user).toEqual(await phone.api.account());
    expect(user).toMatchObject({
      email,
      emailVerified: false,
      hasPassword: true,
      diagnosticsEnabled: false,
    });
    expect(await failure(api.register({ email, password }))).toBe(
      'email_taken',
    );
    expect(await failure(api.login({ email, password: 'no' }))).toBe(
      'wrong_credentials',
    );
    expect(await failure(api.register({ email: 'no', password }))).toBe(
      'invalid_request',
    );
    expect(await failure(api.account())).toBe('unauthorised');
    expect(await failure(api.appleNonce())).toBe('apple_not_configured');
  });

  test('signs one device out without calling its account deleted', async () => {
    const { phone, tablet } = await twoDevices();
    await phone.api.logout(phone.sessions.current()!.refreshToken);
    expect(await failure(phone.api.pull(''))).toBe('unauthorised');
    expect(phone.sessions.current()).toBeNull();
    expect(phone.onDeleted).not.toHaveBeenCalled();
    expect(await tablet.api.pull('')).toMatchObject({ rows: [] });
  });

  test('verifies the address and saves the diagnostics choice', async () => {
    const { phone, tablet, email } = await twoDevices();
    await phone.api.sendVerificationCode();
    const code = await codeFor(email, 'verify');
    await phone.api.verifyEmail({ code });
    await phone.api.updateAccount({ diagnosticsEnabled: true });
    expect(await failure(phone.api.verifyEmail({ code }))).toBe('invalid_code');
    expect(await tablet.api.account()).toMatchObject({
      emailVerified: true,
      diagnosticsEnabled: true,
    });
  });

  test('a change of password ends the other sessions', async () => {
    const { phone, tablet, email, password } = await twoDevices();
    const newPassword = 'second password';
    const change = (currentPassword: string) =>
      phone.api.changePassword({ currentPassword, newPassword });
    expect(await failure(change('wrong'))).toBe('wrong_password');
    await change(password);
    expect(await phone.api.account()).toMatchObject({ email });
    expect(await failure(tablet.api.account())).toBe('unauthorised');
    expect(
      await tablet.api.login({ email, password: newPassword }),
    ).toMatchObject({ user: { email } });
  });

  test('a reset signs in and ends the other sessions', async () => {
    const { phone, email, password } = await twoDevices();
    const { api, sessions } = device();
    await api.forgotPassword({ email });
    const code = await codeFor(email, 'reset');
    await sessions.save(
      await api.resetPassword({ email, code, password: 'second password' }),
    );
    expect(await api.account()).toMatchObject({ email, emailVerified: true });
    expect(await failure(phone.api.account())).toBe('unauthorised');
    expect(await failure(api.login({ email, password }))).toBe(
      'wrong_credentials',
    );
  });

  test('syncs by last write, row by row', async () => {
    const { phone, tablet } = await twoDevices();
    const newer = author('漱石', 2);
    await phone.api.push([newer]);
    const { cursor } = await phone.api.pull('');
    const other = author('南吉', 1);
    const { results } = await tablet.api.push([
      author('金之助', 1, newer.rowId),
      author('', 1),
      other,
    ]);
    expect(results).toEqual([
      { outcome: 'lost', winner: newer },
      { outcome: 'refused', reason: expect.stringContaining('name') },
      { outcome: 'stored', updatedAt: other.updatedAt },
    ]);
    expect(await phone.api.pull(cursor)).toMatchObject({
      rows: [other],
      more: false,
    });
    expect(phone.api.serverClockOffset()).toBe(0);
  });

  test('refuses a cursor from before a restore', async () => {
    const { phone } = await twoDevices();
    const { cursor } = await phone.api.pull('');
    await restore();
    expect(await failure(phone.api.pull(cursor))).toBe('server_restored');
    expect((await phone.api.pull('')).cursor).not.toBe(cursor);
  });

  test('exports the rows that are not deleted', async () => {
    const { phone, email } = await twoDevices();
    const kept = author('漱石', 1);
    await phone.api.push([kept, author(null, 1)]);
    expect(JSON.parse(await phone.api.exportData())).toMatchObject({
      format: 'surayomi-export',
      user: { email },
      rows: [kept],
    });
  });

  test.each(['account', 'deleteAccount'] as const)(
    'another device learns of a deletion from %s()',
    async call => {
      const { phone, tablet } = await twoDevices();
      const { id } = await phone.api.account();
      await phone.api.deleteAccount();
      expect(await failure(tablet.api[call]())).toBe(
        call === 'account' ? 'account_deleted' : null,
      );
      for (const { sessions, onDeleted } of [phone, tablet]) {
        expect(onDeleted.mock.calls).toEqual([[id]]);
        expect(sessions.current()).toBeNull();
      }
    },
  );

  test('takes a crash report, but not one that quotes a text', async () => {
    const { api } = device();
    expect(await failure(api.sendDiagnostics(crash))).toBeNull();
    expect(
      await failure(
        api.sendDiagnostics({ ...crash, errorType: '吾輩は猫である' }),
      ),
    ).toBe('invalid_request');
  });

  test('gives a call up when its signal fires', async () => {
    const { phone } = await twoDevices();
    expect(
      await failure(
        phone.api.explain({ sentence: '猫だ。' }, AbortSignal.abort()),
      ),
    ).toBe('cancelled');
  });
});

test('the real client gets a novel through after its access token lapses', async () => {
  const sessions = createSessionStore(memoryKeyStore());
  const api = createHttpClient({ baseUrl: server.url, sessions });
  const session = await api.register({
    email: 'a@example.com',
    password: 'first password',
  });
  await sessions.save({ ...session, accessToken: 'lapsed' });
  const { results } = await api.push(
    seedText('小説', '猫が寝た。'.repeat(40_000)).rows,
  );
  expect(results.map(({ outcome }) => outcome)).toEqual(['stored', 'stored']);
});

test('the fake gives canned AI replies, and can be made slow or to refuse', async () => {
  const sessions = createSessionStore(memoryKeyStore());
  const api = createFakeClient(sessions);
  await sessions.save(
    await api.register({ email: 'a@example.com', password: 'first password' }),
  );
  const explain = (signal?: AbortSignal) =>
    api.explain({ sentence: '猫だ。' }, signal);
  expect(await explain()).toMatchObject({ parts: [{ text: '猫だ。' }] });
  api.trouble.failWith = 'ai_failed';
  expect(await failure(explain())).toBe('ai_failed');
  api.trouble.delayMs = 600_000;
  expect(await failure(explain(AbortSignal.timeout(5)))).toBe('cancelled');
});
