/** Whether the phone has a connection, on NetInfo. */
import NetInfo from '@react-native-community/netinfo';

import { createListeners } from '../../lib/async/listeners';
import type { Network } from '../device';

export function createNetwork(): Network {
  // Left on, the reachability test polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = createListeners();
  // Until the system says otherwise, a request is worth trying.
  let online = true;

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = online;
    online = isConnected !== false;
    if (online !== wasOnline) {
      listeners.notify();
    }
  });

  return {
    isOnline: () => online,
    subscribe: listeners.subscribe,
  };
}
