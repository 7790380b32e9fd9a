/** Exporting, signing out, and clearing a deleted account off the device. */
import { expect, test, vi } from 'vitest';

import { openFakeLearner } from '../../../../test/sync/fakeLearner';
import { word } from '../../../../test/sync/support';
import { measureQueue } from '../../src/db/synced/syncQueue';
import { exportAccount, signOut } from '../../src/services/account/account';
import {
  noteDeletedAccount,
  wipeDeletedAccounts,
} from '../../src/services/account/deletedAccounts';
import { openLearner, type Learner } from '../../src/services/learner';

async function withUnsentEdit(overrides: object = {}) {
  const learner = await openFakeLearner(overrides);
  await learner.database.write(tx => tx.save('vocab', [word('猫', 'known')]));
  return learner;
}

async function waitingOnDevice(closed: Learner) {
  const { database } = await openLearner(closed, closed.userId);
  return (await database.read(measureQueue)).waiting;
}

test('an export holds the edits that were still queued', async () => {
  const save = vi.fn().mockResolvedValue(true);
  const learner = await withUnsentEdit({ documents: { save } });
  expect(await exportAccount(learner)).toEqual({ saved: true, leftOut: 0 });
  expect(JSON.parse(save.mock.calls[0][0].content).rows).toMatchObject([
    { payload: { lemma: '猫' } },
  ]);
});

test('signing out revokes the session and wipes nothing', async () => {
  const learner = await withUnsentEdit();
  const session = learner.sessions.current()!;
  await signOut(learner);
  await learner.close();
  await wipeDeletedAccounts(learner.device);
  expect(await learner.device.keyStore.read()).toBeNull();
  expect(await waitingOnDevice(learner)).toBe(1);

  await learner.sessions.save(session);
  await expect(learner.api.account()).rejects.toMatchObject({
    code: 'unauthorised',
  });
});

test("a wipe that is cut short is finished later, and spares what is not that account's", async () => {
  const removeAll = vi.fn().mockRejectedValueOnce(new Error('busy'));
  const learner = await withUnsentEdit({ media: { files: { removeAll } } });
  const { device, userId } = learner;
  const spared = ['preferences.theme', 'another-user.draft'];
  [...spared, `${userId}.draft`].forEach(key => device.settings.set(key, '…'));
  await learner.close();

  noteDeletedAccount(device, userId);
  await expect(wipeDeletedAccounts(device)).rejects.toThrow('busy');
  await wipeDeletedAccounts(device);
  expect(removeAll.mock.calls).toEqual([[userId], [userId]]);
  expect(device.settings.keys()).toEqual(spared);
  expect(await waitingOnDevice(learner)).toBe(0);
});
