/** Calls the server in plain HTTP, as any outside program would. */
import { randomUUID } from 'node:crypto';

import { beforeAll } from 'vitest';

import {
  startTestServer,
  type TestServer,
} from '../../../test/support/testServer';

export const password = 'a long password';

export function newEmail() {
  return `${randomUUID()}@example.com`;
}

export function httpCaller(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }
  const post = async (path: string, body?: unknown) =>
    (await call('POST', path, body)).body;
  const get = async (path: string) => (await call('GET', path)).body;
  return {
    call,
    get,
    post,
    push: async (...rows: unknown[]) =>
      (await post('/sync/push', { rows })).results,
    pull: (since = '') => get(`/sync/pull?since=${since}`),
  };
}

export async function signUp(url: string, email = newEmail()) {
  const { accessToken, refreshToken, user } = await httpCaller(url).post(
    '/auth/register',
    { email, password },
  );
  return {
    ...httpCaller(url, accessToken),
    email,
    accessToken,
    refreshToken,
    user,
  };
}

/** A server for all the tests of a file, with calls that carry no token. Filled in before they run. */
export function serverForFile(
  options?: () => Parameters<typeof startTestServer>[0],
) {
  const server = {} as TestServer & ReturnType<typeof httpCaller>;
  beforeAll(async () => {
    const started = await startTestServer(options?.());
    Object.assign(server, started, httpCaller(started.url));
    return started.close;
  });
  return server;
}

/** Everything in the database, as text. */
export async function dump(server: TestServer) {
  const tables = await server.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.map(
    ({ tablename }) => `select t::text from ${tablename} t`,
  );
  return JSON.stringify(await server.query(selects.join(' union all ')));
}

export function times<T>(count: number, make: (index: number) => T) {
  return Array.from({ length: count }, (_, index) => make(index));
}
