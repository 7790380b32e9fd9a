/** Stands in for expo-sqlite with SQLite's WebAssembly build, run in a worker. */
import { transfer, wrap } from 'comlink';

import type {
  DatabaseFiles,
  SqlConnection,
} from '../../../apps/mobile/src/device/sql';
import type { SqliteWorker } from './worker';

export interface Sqlite {
  databases: DatabaseFiles;
  /** Opens a database file's bytes in memory, read-only. */
  openBytes(bytes: ArrayBuffer): Promise<SqlConnection>;
}

const lockName = 'databases';

/** Only one tab can have the files open. It holds the lock until it closes. */
async function becomeOnlyTab(onWait: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === lockName)) {
    onWait();
  }
  await new Promise<void>(granted => {
    navigator.locks.request(lockName, () => new Promise(() => granted()));
  });
}

export async function startSqlite(onOtherTab: () => void): Promise<Sqlite> {
  await becomeOnlyTab(onOtherTab);
  const worker = wrap<SqliteWorker>(
    new Worker('/sqlite-worker.js', { type: 'module' }),
  );
  await worker.start(require('@sqlite.org/sqlite-wasm/sqlite3.wasm'));

  const connect = (handle: number): SqlConnection => ({
    query: (sql, params) => worker.query(handle, sql, params),
    close: () => worker.close(handle),
  });
  return {
    databases: {
      open: name => worker.open(name).then(connect),
      remove: name => worker.remove(name),
    },
    openBytes: bytes =>
      worker.openBytes(transfer(bytes, [bytes])).then(connect),
  };
}
