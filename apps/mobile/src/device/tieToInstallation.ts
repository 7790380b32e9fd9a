/** Ties a key store to one installation of the app. */
import type { KeyStore, SettingsStore } from './storage';

const WRITTEN = 'secretWritten';

/**
 * The iOS keychain outlives an uninstall and `flags` does not, so a secret
 * without its flag is a previous installation's. A secret that can no longer be
 * decrypted reads as absent too: the learner signs in again and keeps their data.
 */
export function tieToInstallation(
  store: KeyStore,
  flags: Pick<SettingsStore, 'get' | 'set' | 'remove'>,
): KeyStore {
  return {
    async read() {
      return flags.get(WRITTEN) ? store.read().catch(() => null) : null;
    },
    async write(secret) {
      await store.write(secret);
      flags.set(WRITTEN, 'yes');
    },
    async clear() {
      flags.remove(WRITTEN);
      await store.clear();
    },
  };
}
