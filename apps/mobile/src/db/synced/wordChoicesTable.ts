/** The learner's word choices. Changing one sends the phrases that it bears on back to the analyser. */
import { sql } from 'drizzle-orm';

import { isAnyOf } from '../bulk';
import type { Db } from '../orm';
import { phrases, wordChoices } from '../schema/library';
import { markStale } from '../texts/staleness';
import { plainTable } from './plainTable';
import type { SyncedTable } from './syncedTable';

const plain = plainTable('wordChoices', wordChoices);

function markAffectedPhrases(db: Db, choiceIds: string[]): Promise<void> {
  return markStale(
    db,
    sql`${phrases.key} in (
      select phrases.key from word_choices join phrases using (text_id)
      where ${isAnyOf(wordChoices.id, choiceIds)}
        and instr(content, surface) and coalesce(phrase_id = phrases.id, true))`,
  );
}

export const wordChoicesTable: SyncedTable<'wordChoices'> = {
  read: plain.read,
  async write(db, changes) {
    const ids = changes.map(change => change.rowId);
    await markAffectedPhrases(db, ids);
    await plain.write(db, changes);
    await markAffectedPhrases(db, ids);
  },
};
