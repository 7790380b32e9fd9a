/** Stands in for the keychain and MMKV with localStorage. */
import type {
  KeyStore,
  SettingsStore,
} from '../../apps/mobile/src/device/storage';
import { storageKeys } from './storageKeys';

const { keyStore: secretKey, settingsPrefix: prefix } = storageKeys;

export const keyStore: KeyStore = {
  read: async () => localStorage.getItem(secretKey),
  write: async secret => localStorage.setItem(secretKey, secret),
  clear: async () => localStorage.removeItem(secretKey),
};

export const settings: SettingsStore = {
  get: key => localStorage.getItem(prefix + key) ?? undefined,
  set: (key, value) => localStorage.setItem(prefix + key, value),
  remove: key => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
};
