/** An account on the real server, used from Node through the app's own client. */
import type { Credentials, SyncRow, User } from '@surayomi/contract';

import type { ApiClient } from '../../apps/mobile/src/api/apiClient';
import { hasErrorCode } from '../../apps/mobile/src/api/apiError';
import { createHttpClient } from '../../apps/mobile/src/api/httpClient';
import { createSessionStore } from '../../apps/mobile/src/api/sessionStore';
import { chunks } from '../../apps/mobile/src/lib/lists/chunks';
import { memoryKeyStore } from '../device/memoryKeyStore';

export interface Account extends Credentials {
  user: User;
  api: ApiClient;
  /** Rejects unless the server stores every row. */
  push(rows: SyncRow[]): Promise<void>;
  /** Everything that the server holds, deletions included. */
  pull(): Promise<SyncRow[]>;
}

const ROWS_PER_PUSH = 1_000;

async function pushAll(api: ApiClient, rows: SyncRow[]): Promise<void> {
  for (const batch of chunks(rows, ROWS_PER_PUSH)) {
    const { results } = await api.push(batch);
    const failure = results.find(({ outcome }) => outcome !== 'stored');
    if (failure) {
      throw new Error(`A row was not stored: ${JSON.stringify(failure)}`);
    }
  }
}

async function pullAll(api: ApiClient, since = ''): Promise<SyncRow[]> {
  const { rows, cursor, more } = await api.pull(since);
  return more ? rows.concat(await pullAll(api, cursor)) : rows;
}

/** Creates the account, or signs in to it when it is already there. */
export async function openAccount(
  serverUrl: string,
  credentials: Credentials,
): Promise<Account> {
  const sessions = createSessionStore(memoryKeyStore());
  const api = createHttpClient({ baseUrl: serverUrl, sessions });
  const session = await api.register(credentials).catch(error => {
    if (hasErrorCode(error, 'email_taken')) {
      return api.login(credentials);
    }
    throw error;
  });
  await sessions.save(session);
  return {
    ...credentials,
    user: session.user,
    api,
    push: rows => pushAll(api, rows),
    pull: () => pullAll(api),
  };
}
