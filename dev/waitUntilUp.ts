/** Waits for a server that is starting. */
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './setupError';

const PATIENCE_MS = 180_000;

export async function waitUntilUp(url: string): Promise<Response> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return response;
    }
    await setTimeout(250);
  }
  throw new SetupError(`${url} did not come up: see the messages above.`);
}
