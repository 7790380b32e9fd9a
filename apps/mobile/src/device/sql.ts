/** SQLite, reduced to the one call that every driver has. */

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and gives each row as an array of its columns. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The learners' databases, one file for each account. */
export interface DatabaseFiles {
  open(name: string): Promise<SqlConnection>;
  remove(name: string): Promise<void>;
}

/** The read-only files that ship in the app. */
export interface BundledDictionary {
  openEntries(): Promise<SqlConnection>;
  readLexicon(): Promise<Uint8Array>;
}
