/** What each step of a sync works with. */
import type { ApiClient } from '../api/apiClient';
import type { Database } from '../db/database';

export interface Link {
  database: Database;
  api: Pick<ApiClient, 'push' | 'pull' | 'serverClockOffset'>;
  randomId(): string;
  signal?: AbortSignal;
}
