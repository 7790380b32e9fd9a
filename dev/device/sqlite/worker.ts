/** The worker that runs SQLite, since only a worker can write files synchronously. */
import loadSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlValue } from '../../../apps/mobile/src/device/sql';
import { openFilePool } from './filePool';

/** Room for one more database with its journal and temporary files. */
const spareFiles = 4;

const databases: Database[] = [];
let sqlite: Sqlite3Static;
let pool: SAHPoolUtil;

Object.assign(globalThis, {
  sqlite3ApiConfig: {
    // The loader also tries its other file system, which we do not use, and warns.
    warn: console.debug,
  },
});

const handleOf = (database: Database): number => databases.push(database) - 1;

const worker = {
  async start(wasmUrl: string): Promise<void> {
    sqlite = await loadSqlite({ locateFile: () => wasmUrl });
    pool = await openFilePool(sqlite);
  },

  async open(name: string): Promise<number> {
    await pool.reserveMinimumCapacity(pool.getFileCount() + spareFiles);
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    // Without shared memory, this is what lets the app turn WAL on.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return handleOf(database);
  },

  openBytes(bytes: ArrayBuffer): number {
    const { capi, oo1, wasm } = sqlite;
    const database = new oo1.DB();
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(new Uint8Array(bytes)),
        bytes.byteLength,
        bytes.byteLength,
        capi.SQLITE_DESERIALIZE_READONLY,
      ),
    );
    return handleOf(database);
  },

  query(handle: number, sql: string, params?: SqlValue[]): SqlValue[][] {
    return databases[handle].selectArrays(sql, params) as SqlValue[][];
  },

  close(handle: number): void {
    databases[handle].close();
  },

  /** Benchmarks start from a library that was built beforehand. */
  async importFile(name: string, file: Blob): Promise<void> {
    await pool.importDb(`/${name}`, await file.arrayBuffer());
  },

  remove(name: string): void {
    for (const suffix of ['', '-wal', '-journal']) {
      pool.unlink(`/${name}${suffix}`);
    }
  },
};

export type SqliteWorker = typeof worker;

expose(worker);
