/** What devices are told after the database is put back from a backup. */
import { expect, test } from 'vitest';

import { author } from '../../../test/support/sampleRows';
import { spawnServer } from '../../../test/support/serverProcess';
import { serverForFile, signUp } from './support';

const server = serverForFile();
const restored = { code: 'server_restored' };

/** A device that has synced two rows, of which the restored database has only the first. */
async function deviceAheadOfBackup() {
  const device = await signUp(server.url);
  const rows = [author('古い'), author('新しい')];
  await device.push(...rows);
  const { cursor } = await device.pull();
  await server.query('delete from sync_rows where row_id = $1', [
    rows[1].rowId,
  ]);
  await server.query('update users set sync_sequence = 1 where id = $1', [
    device.user.id,
  ]);
  return { ...device, rows, cursor };
}

test('the restore step voids old cursors, and pushing again brings the rows back', async () => {
  const { push, pull, rows, cursor } = await deviceAheadOfBackup();
  expect(await spawnServer('restored', server.env).exited).toMatchObject({
    code: 0,
  });
  // Takes the lost row's number, so that only the epoch shows the cursor to be stale.
  const fromAnotherDevice = author('別');
  await push(fromAnotherDevice);

  expect(await pull(cursor)).toMatchObject(restored);
  await push(...rows);
  expect((await pull()).rows).toEqual([rows[0], fromAnotherDevice, rows[1]]);
});

test('a cursor ahead of the server is caught even without the step', async () => {
  const { pull, cursor } = await deviceAheadOfBackup();
  expect(await pull(cursor)).toMatchObject(restored);
});

test('an account that the backup lacks is not called deleted', async () => {
  const { pull, user, refreshToken } = await signUp(server.url);
  await server.query('delete from users where id = $1', [user.id]);
  expect(await pull()).toMatchObject({ code: 'unauthorised' });
  expect(await server.post('/auth/refresh', { refreshToken })).toMatchObject({
    code: 'unauthorised',
  });
});
