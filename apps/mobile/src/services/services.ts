/** What the app is made of, whoever is signed in. */
import { loadAnalyser, type Analyser } from '@surayomi/japanese';

import type { ApiClient } from '../api/apiClient';
import { createHttpClient } from '../api/httpClient';
import { createSessionStore, type SessionStore } from '../api/sessionStore';
import type { Dictionary } from '../db/dictionary/dictionary';
import { openDictionary } from '../db/dictionary/openDictionary';
import type { Device } from '../device/device';
import { lazy } from '../lib/async/lazy';

export interface Services {
  device: Device;
  api: ApiClient;
  sessions: SessionStore;
  dictionary: Dictionary;
  analyser(): Promise<Analyser>;
}

/** The dictionary and the analyser load on first use, so that launch waits for neither. */
export function createServices(device: Device, serverUrl: string): Services {
  const sessions = createSessionStore(device.keyStore);
  const entries = lazy(() => device.dictionary.openEntries());
  return {
    device,
    sessions,
    api: createHttpClient({ baseUrl: serverUrl, sessions }),
    dictionary: openDictionary({
      query: async (sql, params) => (await entries()).query(sql, params),
      close: async () => (await entries()).close(),
    }),
    analyser: lazy(async () =>
      loadAnalyser(await device.dictionary.readLexicon()),
    ),
  };
}
