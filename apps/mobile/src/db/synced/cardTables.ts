/** Words and kanji. Deleting one's synced row takes back the learner's act, and the word itself stays. */
import { sql, type SQL } from 'drizzle-orm';

import { newCard } from '../../lib/review/card';
import { isAnyOf, upsertAll } from '../bulk';
import type { Db } from '../orm';
import { kanji, words } from '../schema/study';
import { asMostRecent } from '../words/recency';
import { isAnyWordOf } from '../words/wordKeys';
import { plainTable } from './plainTable';
import { splitChanges, type SyncedTable } from './syncedTable';

/** Adds these words' tokens to the known and learning counts of their texts, or takes them away. */
async function shiftStatusCounts(
  db: Db,
  which: SQL,
  sign: 1 | -1,
): Promise<void> {
  await db.run(sql`
    update text_stats
    set known_count = known_count + ${sign} * shift.known,
      learning_count = learning_count + ${sign} * shift.learning
    from (
      select text_id, sum(count * (status = 'known')) as known, sum(count * (status = 'learning')) as learning
      from words cross join text_words on word_key = words.key
      where ${which} and status != 'unknown'
      group by +text_id
    ) as shift
    where text_stats.text_id = shift.text_id`);
}

export const vocabTable: SyncedTable<'vocab'> = {
  read: plainTable('vocab', words).read,
  async write(db, changes) {
    const { stored, deletedIds } = splitChanges(changes);
    const changed = sql`(${isAnyWordOf(stored)} or ${isAnyOf(words.id, deletedIds)})`;

    await shiftStatusCounts(db, changed, -1);
    await upsertAll(db, words, await asMostRecent(db, stored));
    if (deletedIds.length > 0) {
      await db
        .update(words)
        .set({
          ...newCard,
          id: null,
          firstTextId: null,
          firstPhraseId: null,
          knownAt: null,
        })
        .where(isAnyOf(words.id, deletedIds));
    }
    await shiftStatusCounts(db, changed, 1);
  },
};

export const kanjiTable: SyncedTable<'kanji'> = {
  read: plainTable('kanji', kanji).read,
  async write(db, changes) {
    const { stored, deletedIds } = splitChanges(changes);
    await upsertAll(db, kanji, stored);
    await db
      .update(kanji)
      .set({ ...newCard, id: null })
      .where(isAnyOf(kanji.id, deletedIds));
  },
};
