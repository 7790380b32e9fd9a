import { expect, test } from 'vitest';

import type { KeyStore } from '../../src/device/storage';
import { tieToInstallation } from '../../src/device/tieToInstallation';

function emptyKeychain(): KeyStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    async write(secret) {
      stored = secret;
    },
    async clear() {
      stored = null;
    },
  };
}

function install(keychain: KeyStore) {
  const flags = new Map<string, string>();
  return tieToInstallation(keychain, {
    get: key => flags.get(key),
    set: (key, value) => flags.set(key, value),
    remove: key => flags.delete(key),
  });
}

test('a secret is kept until it is cleared', async () => {
  const keychain = emptyKeychain();
  const store = install(keychain);
  await store.write('session');
  expect(await store.read()).toBe('session');
  await store.clear();
  expect(await store.read()).toBeNull();
  expect(await keychain.read()).toBeNull();
});

test('a reinstalled app starts signed out', async () => {
  const keychain = emptyKeychain();
  await install(keychain).write('session');
  expect(await install(keychain).read()).toBeNull();
});

test('a secret that cannot be decrypted reads as absent', async () => {
  const store = install({
    ...emptyKeychain(),
    read: () => Promise.reject(new Error('Key lost')),
  });
  await store.write('session');
  expect(await store.read()).toBeNull();
});
