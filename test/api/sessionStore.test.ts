/** The session as it is kept between launches. */
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createSessionStore } from '../../apps/mobile/src/api/sessionStore';
import { memoryKeyStore } from '../../dev/device/memoryKeyStore';
import { sampleSession } from '../support/sampleRows';

const session = sampleSession('first');

test('a saved session is there at the next launch', async () => {
  const keyStore = memoryKeyStore();
  await createSessionStore(keyStore).save(session);
  const relaunched = createSessionStore(keyStore);
  await relaunched.load();
  expect(relaunched.current()).toEqual(session);
});

test.each([null, 'not JSON', '{}'])(
  'a key store holding %s means signed out',
  async stored => {
    const sessions = createSessionStore(memoryKeyStore(stored));
    await sessions.load();
    expect(sessions.current()).toBeNull();
  },
);

test('a slow write does not outlast the sign-out after it', async () => {
  const keyStore = memoryKeyStore();
  const sessions = createSessionStore({
    ...keyStore,
    write: secret => sleep(20).then(() => keyStore.write(secret)),
  });
  await Promise.all([sessions.save(session), sessions.clear()]);
  expect(await keyStore.read()).toBeNull();
});

test('a late reply about another user changes nothing', async () => {
  const sessions = createSessionStore(memoryKeyStore());
  await sessions.save(session);
  await sessions.updateUser(sampleSession('second').user);
  expect(sessions.current()).toBe(session);
});
