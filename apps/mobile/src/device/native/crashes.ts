/** Uncaught errors, from React Native's global handler and Hermes's rejection tracker. */
import { Platform } from 'react-native';

import type { Crashes } from '../crashes';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
    onHandled(id: number): void;
  }): void;
}

export function createCrashes(): Crashes {
  const listeners = new Set<(error: unknown) => void>();
  const announce = (error: unknown): void =>
    listeners.forEach(listener => listener(error));

  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      announce(error);
    } finally {
      handleAsUsual(error, isFatal);
    }
  });

  // Hermes has room for one tracker, and in development React Native's shows rejections on screen.
  if (!__DEV__) {
    const hermes: RejectionTracking | null = HermesInternal;
    hermes?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, rejection) => announce(rejection),
      onHandled: () => {},
    });
  }

  return {
    platform: Platform.OS,
    osVersion: String(Platform.Version),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
