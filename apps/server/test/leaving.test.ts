/** Taking one's data away: export and account deletion. */
import { accountExport } from '@surayomi/contract';
import { expect, test } from 'vitest';

import { author } from '../../../test/support/sampleRows';
import {
  dump,
  httpCaller,
  password,
  serverForFile,
  signUp,
  times,
} from './support';

const server = serverForFile();
const deleted = { code: 'account_deleted' };

test("an export holds all of the user's live rows and nobody else's", async () => {
  const [mine, theirs] = await Promise.all(times(2, () => signUp(server.url)));
  await theirs.push(author('他人'));
  expect(await mine.get('/export')).toMatchObject({ rows: [] });

  const rows = times(2_500, index => author(`作者${index}`));
  await mine.push(...rows, author(null));
  const file = await mine.get('/export');
  expect(accountExport.parse(file)).toEqual(file);
  expect(file.user).toEqual(mine.user);
  expect(file.rows).toEqual(rows.sort((a, b) => (a.rowId < b.rowId ? -1 : 1)));
});

test('deletion leaves no trace of the user, and spares the others', async () => {
  const [leaver, stayer] = await Promise.all(
    times(2, () => signUp(server.url)),
  );
  await leaver.push(author('去る人'));
  await stayer.push(author('残る人'));
  await server.post('/auth/login', { email: leaver.email, password: 'wrong' });
  expect(await leaver.call('DELETE', '/account')).toEqual({
    status: 200,
    body: { ok: true },
  });

  const stored = await dump(server);
  const traces = [leaver.user.id, leaver.email, '去る人', '残る人'];
  expect(traces.filter(trace => stored.includes(trace))).toEqual(['残る人']);
});

test('a second device is told, and cannot revive the account or reach its successor', async () => {
  const { email, call } = await signUp(server.url);
  const { accessToken, refreshToken } = await server.post('/auth/login', {
    email,
    password,
  });
  const tablet = httpCaller(server.url, accessToken);
  await call('DELETE', '/account');
  const successor = await signUp(server.url, email);

  expect(
    await tablet.post('/sync/push', { rows: [author('幽霊')] }),
  ).toMatchObject(deleted);
  expect(await tablet.pull()).toMatchObject(deleted);
  expect(await server.post('/auth/refresh', { refreshToken })).toMatchObject(
    deleted,
  );
  expect(await successor.pull()).toMatchObject({ rows: [] });
});

test('pushes that race a deletion leave nothing behind', async () => {
  const { call, user } = await signUp(server.url);
  const replies = await Promise.all(
    times(12, index =>
      index % 6 === 3
        ? call('DELETE', '/account')
        : call('POST', '/sync/push', { rows: [author('競争')] }),
    ),
  );
  expect(
    replies.filter(
      ({ status, body }) => status !== 200 && body.code !== deleted.code,
    ),
  ).toEqual([]);
  expect(
    await server.query('select from sync_rows where user_id = $1', [user.id]),
  ).toEqual([]);
});
