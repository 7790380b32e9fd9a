/** A phone in Node: real SQLite and the real dictionary, with a clock and a network that the test controls. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Device } from '../../apps/mobile/src/device/device';
import type {
  DatabaseFiles,
  SqlConnection,
} from '../../apps/mobile/src/device/sql';
import type { SettingsStore } from '../../apps/mobile/src/device/storage';
import { lazy } from '../../apps/mobile/src/lib/async/lazy';
import { memoryKeyStore } from '../../dev/device/memoryKeyStore';
import { dictionaryPaths } from '../../tools/dictionary/ensureDictionary';
import { openSqlite } from '../../tools/sqlite';

const dictionary = {
  openEntries: lazy(async () =>
    openSqlite(await readFile(dictionaryPaths.entries)),
  ),
  readLexicon: lazy(() => readFile(dictionaryPaths.lexicon)),
};

/** A database outlives its closing, as a file would. */
function databaseFiles(): DatabaseFiles {
  const files = new Map<string, SqlConnection>();
  return {
    async open(name) {
      const file = files.get(name) ?? (await openSqlite());
      files.set(name, file);
      return { query: file.query, close: async () => {} };
    },
    async remove(name) {
      await files.get(name)?.close();
      files.delete(name);
    },
  };
}

function settings(): SettingsStore {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    keys: () => [...values.keys()],
  };
}

/** What only screens use is left out unless `overrides` has it. */
export function createTestDevice(overrides: Partial<Device> = {}): Device {
  return {
    databases: databaseFiles(),
    dictionary,
    keyStore: memoryKeyStore(),
    settings: settings(),
    network: { isOnline: () => false, subscribe: () => () => {} },
    now: Date.now,
    randomId: randomUUID,
    ...overrides,
  } as Device;
}
