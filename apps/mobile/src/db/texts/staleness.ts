/** Which phrases are waiting for the analyser. */
import { eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../orm';
import { textStats } from '../schema/analysis';
import { phrases } from '../schema/library';

export type StalePhrase = Pick<
  typeof phrases.$inferSelect,
  'key' | 'id' | 'content' | 'ruby' | 'staleness'
>;

/** Written out, since a bound value would keep SQLite from its partial index. */
const isStale = sql`staleness > 0`;

export async function markStale(db: Db, where?: SQL): Promise<void> {
  await db
    .update(phrases)
    .set({ staleness: sql`staleness + 1` })
    .where(where);
  await recountStale(db);
}

export async function recountStale(db: Db): Promise<void> {
  await db.run(sql`
    update text_stats set stale_count =
      (select count(*) from phrases where phrases.text_id = text_stats.text_id and ${isStale})`);
}

export async function countStale(db: Db, textId: string): Promise<number> {
  const stats = await db
    .select({ count: textStats.staleCount })
    .from(textStats)
    .where(eq(textStats.textId, textId))
    .get();
  return stats?.count ?? 0;
}

/** The text nearest to being ready, so that short texts do not wait behind a novel. */
export async function nextStaleText(db: Db): Promise<string | undefined> {
  const stats = await db
    .select({ textId: textStats.textId })
    .from(textStats)
    .where(gt(textStats.staleCount, 0))
    .orderBy(textStats.staleCount)
    .limit(1)
    .get();
  return stats?.textId;
}

const MOST_PHRASES = 1000;

/** The text's first stale phrases, up to about `characters` in all. */
export async function readStalePhrases(
  db: Db,
  textId: string,
  characters: number,
): Promise<StalePhrase[]> {
  const rows = await db.values<[number, string, string, string, number]>(sql`
    select key, id, content, ruby, staleness from (
      select *, sum(length(content)) over (order by phrase_index) - length(content) as preceding_length
      from (select * from phrases where text_id = ${textId} and ${isStale} order by phrase_index limit ${MOST_PHRASES})
    ) where preceding_length < ${characters}`);
  return rows.map(([key, id, content, ruby, staleness]) => ({
    key,
    id,
    content,
    ruby: JSON.parse(ruby),
    staleness,
  }));
}
