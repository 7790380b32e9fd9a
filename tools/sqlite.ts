/** An in-memory SQLite for Node that needs no compiler, for the dictionary build and for tests. */
import sqlite3InitModule, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../apps/mobile/src/device/sql';

export interface NodeSqlite extends SqlConnection {
  /** Runs a script of several statements. */
  exec(sql: string): void;
  /** The database as the bytes of its file. */
  serialize(): Uint8Array;
}

let library: Promise<Sqlite3Static> | undefined;

/** Opens an empty database, or a private copy of the one in `bytes`. */
export async function openSqlite(bytes?: Uint8Array): Promise<NodeSqlite> {
  const { capi, oo1, wasm } = await (library ??= sqlite3InitModule());
  const db = new oo1.DB(':memory:');
  if (bytes) {
    // The library refuses a Node Buffer, so hand it a plain view.
    const image = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    db.checkRc(
      capi.sqlite3_deserialize(
        db,
        'main',
        wasm.allocFromTypedArray(image),
        image.length,
        image.length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE +
          capi.SQLITE_DESERIALIZE_RESIZEABLE,
      ),
    );
  }
  return {
    query: async (sql, params = []) =>
      db.selectArrays(sql, params.length ? params : undefined) as SqlValue[][],
    close: async () => db.close(),
    exec(sql) {
      db.exec(sql);
    },
    serialize: () => capi.sqlite3_js_db_export(db),
  };
}
