/** What the tests of the app's API layer share. */
import type { ApiError } from '../../apps/mobile/src/api/apiError';

/** The code that a call rejects with, or null if it succeeds. */
export function failure(call: Promise<unknown>): Promise<string | null> {
  return call.then(
    () => null,
    (error: ApiError) => error.code ?? Promise.reject(error),
  );
}
