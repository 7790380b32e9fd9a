/** The encrypted key store, on react-native-keychain. */
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyStore } from '../storage';

const service = 'app.surayomi.session';

export const keychain: KeyStore = {
  async read() {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The key store refused the session.');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
