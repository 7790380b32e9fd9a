/** Decides when to sync, runs one round at a time, and tells screens how it is going. */
import { ApiError, type ApiErrorCode } from '../api/apiError';
import { readMeta } from '../db/meta';
import { measureQueue } from '../db/synced/syncQueue';
import type { Device } from '../device/device';
import { createAlarm } from '../lib/async/alarm';
import { createListeners } from '../lib/async/listeners';
import { createQueue } from '../lib/async/queue';
import type { Link } from './link';
import { runRound } from './round';
import { AFTER_EDIT_MS, backoffMs, IDLE_MS } from './timing';

export interface SyncStatus {
  running: boolean;
  /** Why the last round failed. `storage` is a fault on this device, such as a full disk. */
  problem: ApiErrorCode | 'storage' | null;
  /** Whether this device has ever fetched the whole account. */
  hasSynced: boolean;
  /** Rows fetched so far by the first sync. */
  received: number;
}

export interface Sync {
  /** Syncs now, and from then on after edits, on reconnecting and now and then. */
  start(): void;
  /** Settles once a round begun after this call has ended. Rejects with an ApiError if it failed. */
  now(): Promise<void>;
  /** As `now`, for callers who leave a failure to the status and the retries. */
  nudge(): void;
  /** Only `now` starts a round until `work` ends, since it may yet take its edits back. */
  holdDuring<T>(work: () => Promise<T>): Promise<T>;
  status(): SyncStatus;
  subscribe(listener: () => void): () => void;
  stop(): Promise<void>;
}

export async function createSync(
  { database, api }: Pick<Link, 'database' | 'api'>,
  device: Pick<Device, 'network' | 'randomId'>,
): Promise<Sync> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const link = { database, api, signal, randomId: () => device.randomId() };
  const inTurn = createQueue();
  const listeners = createListeners();
  const alarm = createAlarm(nudge);
  const syncedAt = await database.read(db => readMeta(db, 'syncedAt'));

  let status: SyncStatus = {
    running: false,
    problem: null,
    hasSynced: syncedAt !== null,
    received: 0,
  };
  let subscriptions: (() => void)[] = [];
  let nextRound: Promise<void> | undefined;
  let setbacks = 0;
  let holds = 0;

  function report(change: Partial<SyncStatus>): void {
    status = { ...status, ...change };
    listeners.notify();
  }

  function countReceived(rows: number): void {
    if (!status.hasSynced) {
      report({ received: status.received + rows, problem: null });
    }
  }

  function planRound(ms: number): void {
    if (subscriptions.length > 0) {
      alarm.ringWithin(ms);
    }
  }

  async function attempt(): Promise<void> {
    if (signal.aborted || !device.network.isOnline()) {
      throw new ApiError(signal.aborted ? 'cancelled' : 'unreachable');
    }
    report({ running: true });
    await runRound(link, countReceived);
    const { waiting, refused } = await database.read(measureQueue);
    setbacks = refused > 0 ? setbacks + 1 : 0;
    planRound(refused > 0 ? backoffMs(setbacks) : IDLE_MS);
    if (waiting > refused) {
      planRound(AFTER_EDIT_MS);
    }
    report({ running: false, problem: null, hasSynced: true });
  }

  function backOff(error: unknown): never {
    planRound(backoffMs(++setbacks));
    const problem = error instanceof ApiError ? error.code : 'storage';
    report({ running: false, problem });
    throw error;
  }

  function now(): Promise<void> {
    return (nextRound ??= inTurn(() => {
      nextRound = undefined;
      alarm.cancel();
      return attempt().catch(backOff);
    }));
  }

  function nudge(): void {
    if (holds > 0) {
      planRound(AFTER_EDIT_MS);
    } else {
      now().catch(() => undefined);
    }
  }

  /** A round that is running looks at the queue as it ends, and one that failed keeps to its backoff. */
  function onWritten(tables: ReadonlySet<string>): void {
    if (tables.has('sync_state') && !status.running && !status.problem) {
      planRound(AFTER_EDIT_MS);
    }
  }

  function onConnectionChanged(): void {
    setbacks = 0;
    nudge();
  }

  return {
    now,
    nudge,
    start() {
      subscriptions = [
        database.onChange(onWritten),
        device.network.subscribe(onConnectionChanged),
      ];
      nudge();
    },
    async holdDuring(work) {
      holds++;
      try {
        return await work();
      } finally {
        holds--;
      }
    },
    status: () => status,
    subscribe: listeners.subscribe,
    async stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      alarm.cancel();
      stopping.abort();
      await inTurn(async () => undefined);
    },
  };
}
