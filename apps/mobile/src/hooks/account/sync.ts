/** How sync is going, for the screens that show it. */
import { useSyncExternalStore } from 'react';

import { readMeta } from '../../db/meta';
import { listRefusals, type RefusedRow } from '../../db/synced/refusals';
import { measureQueue } from '../../db/synced/syncQueue';
import { useLearner } from '../../store/learner';
import type { SyncStatus } from '../../sync/sync';
import { useLocalQuery, type Query } from '../local';

export function useSyncStatus(): SyncStatus {
  const { sync } = useLearner();
  return useSyncExternalStore(sync.subscribe, sync.status);
}

/** True while the account's rows are first being fetched, when an empty screen may not stay empty. */
export function useIsFirstSync(): boolean {
  const { sync } = useLearner();
  return useSyncExternalStore(sync.subscribe, () => {
    const { hasSynced, problem } = sync.status();
    return !hasSynced && problem === null;
  });
}

export interface SyncRecord {
  syncedAt: string | null;
  waiting: number;
  refusals: RefusedRow[];
}

export function useSyncRecord(): Query<SyncRecord> {
  return useLocalQuery(['sync'], async db => ({
    syncedAt: await readMeta(db, 'syncedAt'),
    waiting: (await measureQueue(db)).waiting,
    refusals: await listRefusals(db),
  }));
}
