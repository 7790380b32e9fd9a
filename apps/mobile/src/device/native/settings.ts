/** Settings and small flags, on MMKV. */
import { createMMKV } from 'react-native-mmkv';

import type { SettingsStore } from '../storage';

export function createSettingsStore(id: string): SettingsStore {
  const store = createMMKV({ id });
  return {
    get: key => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: key => store.remove(key),
    keys: () => store.getAllKeys(),
  };
}
