/** A text's phrases: one row on the wire, and a row each here. */
import type { Payload } from '@surayomi/contract';

import { readPhrases, replacePhrases } from '../texts/phrases';
import type { SyncedTable } from './syncedTable';

export const phrasesTable: SyncedTable<'phrases'> = {
  async read(db, textIds) {
    const payloads = new Map<string, Payload<'phrases'>>();
    for (const textId of textIds) {
      const phrases = await readPhrases(db, textId);
      if (phrases.length > 0) {
        payloads.set(textId, { phrases });
      }
    }
    return payloads;
  },
  async write(db, changes) {
    for (const { rowId, payload } of changes) {
      await replacePhrases(
        db,
        rowId,
        await readPhrases(db, rowId),
        payload?.phrases ?? [],
      );
    }
  },
};
