/** What the tests of the app's API layer share. */
import type { ApiError } from '../../apps/mobile/src/api/apiError';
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

/** The code that a call rejects with, or null if it succeeds. */
export function failure(call: Promise<unknown>): Promise<string | null> {
  return call.then(
    () => null,
    (error: ApiError) => error.code ?? Promise.reject(error),
  );
}
