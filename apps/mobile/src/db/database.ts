/**
 * The learner's database: one connection behind one queue, since overlapping
 * transactions would roll each other back. It notes which tables each job
 * reads and writes, so that screens refresh without anyone listing them.
 */
import type { SqlConnection } from '../device/sql';
import { createListeners } from '../lib/async/listeners';
import { createQueue } from '../lib/async/queue';
import { migrate } from './migrate';
import { createOrm, type Db } from './orm';
import { createTransaction, type Transaction } from './transaction';

/** A job must not wait for another job, or the queue would wait for itself: pass its `db` or `tx` on instead. */
export interface Database {
  /** Adds the SQL names of the tables that `job` reads to `tablesRead`. */
  read<T>(job: (db: Db) => Promise<T>, tablesRead?: Set<string>): Promise<T>;
  /** All of `job` is stored, or none of it. */
  write<T>(job: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Calls back after each commit with the SQL names of the tables written. */
  onChange(listener: (tables: ReadonlySet<string>) => void): () => void;
  close(): Promise<void>;
}

const readTable = /\b(?:from|join)\s+"?(\w+)/gi;
const writtenTable = /\b(?:into|(?<!do\s)update|delete\s+from)\s+"?(\w+)/gi;

function collect(pattern: RegExp, tables: Set<string>): (sql: string) => void {
  return sql => {
    for (const [, table] of sql.matchAll(pattern)) {
      tables.add(table);
    }
  };
}

async function atomically<T>(
  connection: SqlConnection,
  job: () => Promise<T>,
): Promise<T> {
  await connection.query('begin immediate');
  try {
    const result = await job();
    await connection.query('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and objects to doing it again.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  }
}

export async function openDatabase(
  connection: SqlConnection,
  now: () => number,
): Promise<Database> {
  const inTurn = createQueue();
  const listeners = createListeners<ReadonlySet<string>>();

  try {
    await connection.query('pragma locking_mode = exclusive');
    await connection.query('pragma journal_mode = wal');
    await connection.query('pragma synchronous = normal');
    await connection.query('pragma cache_size = -32000');
    await connection.query('pragma temp_store = memory');
    // Each batch of a novel's analysis rewrites the same index pages, which are best copied out of the log once.
    await connection.query('pragma wal_autocheckpoint = 16000');
    await connection.query('pragma journal_size_limit = 8000000');
    await atomically(connection, () => migrate(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    read: (job, tablesRead = new Set()) =>
      inTurn(() => job(createOrm(connection, collect(readTable, tablesRead)))),
    async write(job) {
      const written = new Set<string>();
      const db = createOrm(connection, collect(writtenTable, written));
      const result = await inTurn(() =>
        atomically(connection, () => job(createTransaction(db, now()))),
      );
      if (written.size > 0) {
        listeners.notify(written);
      }
      return result;
    },
    onChange: listeners.subscribe,
    close: () => inTurn(() => connection.close()),
  };
}
