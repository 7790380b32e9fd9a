/** Uncaught errors, from React Native's global handler and Hermes's rejection tracker. */
import { Platform } from 'react-native';

import { createListeners } from '../../lib/async/listeners';
import type { Crashes } from '../crashes';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
    onHandled(id: number): void;
  }): void;
}

export function createCrashes(): Crashes {
  const listeners = createListeners<unknown>();

  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listeners.notify(error);
    } finally {
      handleAsUsual(error, isFatal);
    }
  });

  // Hermes has room for one tracker, and in development React Native's shows rejections on screen.
  if (!__DEV__) {
    const hermes: RejectionTracking | null = HermesInternal;
    hermes?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, rejection) => listeners.notify(rejection),
      onHandled: () => {},
    });
  }

  return {
    platform: Platform.OS,
    osVersion: String(Platform.Version),
    subscribe: listeners.subscribe,
  };
}
