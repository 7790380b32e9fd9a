/** Stands in for the key store where Node plays a phone. */
import type { KeyStore } from '../../apps/mobile/src/device/storage';

export function memoryKeyStore(secret: string | null = null): KeyStore {
  return {
    read: async () => secret,
    async write(next) {
      secret = next;
    },
    async clear() {
      secret = null;
    },
  };
}
