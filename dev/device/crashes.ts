/** Uncaught errors, from the browser's window. */
import type { Crashes } from '../../apps/mobile/src/device/crashes';

export const crashes: Crashes = {
  platform: 'web',
  osVersion: '',
  subscribe(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('error', event => listener(event.error), {
      signal,
    });
    window.addEventListener(
      'unhandledrejection',
      event => listener(event.reason),
      {
        signal,
      },
    );
    return () => listening.abort();
  },
};
