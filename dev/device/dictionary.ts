/**
 * Stands in for the dictionary files that ship in the app. Both are fetched
 * before the app shows, so that it can go offline at any moment, as a phone can.
 */
import type { BundledDictionary } from '../../apps/mobile/src/device/sql';
import type { Sqlite } from './sqlite/sqlite';

async function download(url: string): Promise<ArrayBuffer> {
  // Caching a file of this size costs more than fetching it from localhost again.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  return response.arrayBuffer();
}

export async function loadDictionary(
  sqlite: Sqlite,
): Promise<BundledDictionary> {
  const [entries, lexicon] = await Promise.all([
    download(require('../../apps/mobile/assets/dictionary/entries.db')).then(
      sqlite.openBytes,
    ),
    download(require('../../apps/mobile/assets/dictionary/lexicon.bin')),
  ]);
  return {
    // Closing would drop the only copy of the bytes.
    openEntries: async () => ({ query: entries.query, close: async () => {} }),
    readLexicon: async () => new Uint8Array(lexicon),
  };
}
