/** The key store across an uninstall or a restore. */
import { expect, test } from 'vitest';

import { memoryKeyStore } from '../../../../dev/device/memoryKeyStore';
import { createTestDevice } from '../../../../test/support/testDevice';
import type { KeyStore } from '../../src/device/storage';
import { tieToInstallation } from '../../src/device/tieToInstallation';

function install(keychain: KeyStore) {
  return tieToInstallation(keychain, createTestDevice().settings);
}

test('a secret is kept until it is cleared', async () => {
  const keychain = memoryKeyStore();
  const store = install(keychain);
  await store.write('session');
  expect(await store.read()).toBe('session');
  await store.clear();
  expect(await store.read()).toBeNull();
  expect(await keychain.read()).toBeNull();
});

test('a reinstalled app starts signed out', async () => {
  const keychain = memoryKeyStore();
  await install(keychain).write('session');
  expect(await install(keychain).read()).toBeNull();
});

test('a secret that cannot be decrypted reads as absent', async () => {
  const store = install({
    ...memoryKeyStore(),
    read: () => Promise.reject(new Error('Key lost')),
  });
  await store.write('session');
  expect(await store.read()).toBeNull();
});
