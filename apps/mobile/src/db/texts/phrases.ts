/** Reads and replaces a text's whole list of phrases. */
import type { Phrase } from '@surayomi/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { chunks } from '../../lib/async/chunks';
import { diffPhrases } from '../../lib/reading/diffPhrases';
import { isAnyOf, upsertAll } from '../bulk';
import type { Db } from '../orm';
import { textStats } from '../schema/analysis';
import { phrases } from '../schema/library';
import { shiftKanjiCounts } from './kanjiCounts';
import { markStale } from './staleness';
import { forgetTokens } from './tokens';

const PHRASES_PER_STATEMENT = 1000;

type PhraseRow = [
  id: string,
  lead: string,
  content: string,
  startMs: number | null,
  endMs: number | null,
  ruby: string,
];

export async function readPhrases(db: Db, textId: string): Promise<Phrase[]> {
  // Bare rows, since drizzle's mapping costs more than the query on a novel.
  const rows = await db.values<PhraseRow>(sql`
    select id, lead, content, start_ms, end_ms, ruby from phrases where text_id = ${textId} order by phrase_index`);
  return rows.map(([id, lead, content, startMs, endMs, ruby]) => ({
    id,
    lead,
    content,
    startMs,
    endMs,
    ruby: JSON.parse(ruby),
  }));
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
  const { removed, written, reworded, oldContents, newContents } = diffPhrases(
    before,
    after,
  );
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
