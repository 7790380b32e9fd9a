/** Finds words in the `words` table by lemma and reading. */
import type { Word } from '@surayomi/japanese';
import { sql, type SQL } from 'drizzle-orm';

import { wordName } from '../../lib/ids';
import { insertAll, jsonValues } from '../bulk';
import type { Db } from '../orm';
import { words } from '../schema/study';
import { asMostRecent } from './recency';

export function isAnyWordOf(list: readonly Word[]): SQL {
  const names = list.map(word => [word.lemma, word.reading]);
  return sql`${words.key} in (
    select named.key from ${jsonValues(names)}
    cross join words as named on named.lemma = value ->> 0 and named.reading = value ->> 1)`;
}

/** The keys of these words by `wordName`, adding any that are new. */
export async function ensureWordKeys(
  db: Db,
  list: readonly Word[],
): Promise<Map<string, number>> {
  await insertAll(db, words, await asMostRecent(db, list));
  const rows = await db
    .select({ key: words.key, lemma: words.lemma, reading: words.reading })
    .from(words)
    .where(isAnyWordOf(list));
  return new Map(rows.map(row => [wordName(row), row.key]));
}
