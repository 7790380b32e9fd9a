/** Puts words that are about to be stored at the top of Vocabulary's "Most recent". */
import { sql } from 'drizzle-orm';

import type { Db } from '../orm';

export async function asMostRecent<Row>(
  db: Db,
  rows: readonly Row[],
): Promise<(Row & { recency: number })[]> {
  const [recency] = await db.get<[number]>(
    sql`select coalesce(max(recency), 0) + 1 from words`,
  );
  return rows.map(row => ({ ...row, recency }));
}
