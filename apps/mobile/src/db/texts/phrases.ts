/** Reads and replaces a text's whole list of phrases. */
import type { Phrase } from '@surayomi/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { chunks } from '../../lib/lists/chunks';
import { diffPhrases } from '../../lib/reading/diffPhrases';
import { isAnyOf, jsonValues, upsertAll } from '../bulk';
import type { Db } from '../orm';
import { textStats } from '../schema/analysis';
import { phrases } from '../schema/library';
import { shiftKanjiCounts } from './kanjiCounts';
import { markStale } from './staleness';
import { forgetTokens } from './tokens';

const PHRASES_PER_STATEMENT = 1000;

export async function readPhrases(db: Db, textId: string): Promise<Phrase[]> {
  // One JSON cell, since fetching a novel cell by cell costs several times the query.
  const [[list]] = await db.values<[string]>(sql`
    select json_group_array(json_object(
      'id', id, 'lead', lead, 'content', content, 'startMs', start_ms, 'endMs', end_ms, 'ruby', json(ruby)
    )) from (select * from phrases where text_id = ${textId} order by phrase_index)`);
  return JSON.parse(list);
}

function among(textId: string, list: readonly Phrase[]): SQL | undefined {
  // The plus steers SQLite to the index on id, away from a scan of the whole text.
  return and(
    sql`+${phrases.textId} = ${textId}`,
    isAnyOf(
      phrases.id,
      list.map(phrase => phrase.id),
    ),
  );
}

/**
 * Turns the stored phrases, which must be `before`, into `after`. Only what
 * differs is written, and only new or reworded phrases need analysis.
 */
export async function replacePhrases(
  db: Db,
  textId: string,
  before: readonly Phrase[],
  after: readonly Phrase[],
): Promise<void> {
  const { removed, moved, written, reworded, oldContents, newContents } =
    diffPhrases(before, after);
  await upsertAll(db, textStats, [{ textId, phraseCount: after.length }]);

  const outdated = await db
    .select({ key: phrases.key })
    .from(phrases)
    .where(among(textId, [...removed, ...reworded]));
  if (outdated.length > 0) {
    await forgetTokens(
      db,
      textId,
      outdated.map(phrase => phrase.key),
    );
    await db.delete(phrases).where(among(textId, removed));
  }
  if (moved.length > 0) {
    // Materialised, or SQLite would try every phrase of the library against every run.
    await db.run(sql`
      with places as materialized (
        select old.key as moved_key, phrase_index + (value ->> 2) as new_index
        from ${jsonValues(moved)} cross join phrases as old
        where text_id = ${textId} and phrase_index between value ->> 0 and value ->> 1
      ) update phrases set phrase_index = new_index from places where key = moved_key`);
  }
  for (const chunk of chunks(written, PHRASES_PER_STATEMENT)) {
    await upsertAll(
      db,
      phrases,
      chunk.map(index => ({ ...after[index], textId, index })),
    );
  }
  await markStale(db, among(textId, reworded));
  await shiftKanjiCounts(db, textId, oldContents, newContents);

  if (after.length === 0) {
    await db.delete(textStats).where(eq(textStats.textId, textId));
  }
}
