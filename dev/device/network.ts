/** Stands in for NetInfo with the browser's own idea of being online. */
import type { Network } from '../../apps/mobile/src/device/device';

export const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    window.addEventListener('online', onChange);
    window.addEventListener('offline', onChange);
    return () => {
      window.removeEventListener('online', onChange);
      window.removeEventListener('offline', onChange);
    };
  },
};
