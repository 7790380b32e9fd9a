/** The local day, for whatever must change at midnight. */
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../store/services';

/** Looking often, rather than once at midnight, also notices a new time zone or a corrected clock. */
const LOOK_EVERY_MS = 10_000;

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const appState = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** When today began, in milliseconds since the epoch. */
export function useToday(): number {
  const { device } = useServices();
  return useSyncExternalStore(watchClock, () =>
    startOfDay(device.now()).getTime(),
  );
}
