/** Small values kept outside the database. */

/** One secret in the device's encrypted key store. */
export interface KeyStore {
  /** Null when nothing is stored or the store can no longer be read. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Settings and small flags. */
export interface SettingsStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}
