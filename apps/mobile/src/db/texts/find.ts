/** Finds the phrases of a text that hold a query as written, or a word whose lemma or reading it is. */
import { sql, type SQL } from 'drizzle-orm';
import { toHiragana } from 'wanakana';

import { writtenSpan, type Span } from '../../lib/reading/soughtTokens';
import type { Db } from '../orm';
import type { Page } from '../page';

export interface Match extends Span {
  /** Of its phrase. */
  index: number;
  content: string;
  /** How many phrases of the text match. */
  total: number;
}

function wordsMeantBy(query: string): SQL {
  return sql`(select key from words where lemma = ${query} or reading = ${toHiragana(query)})`;
}

function phrasesWith(
  textId: string,
  query: string,
  meant = wordsMeantBy(query),
): SQL {
  const holdsQuery = /[a-z]/i.test(query)
    ? sql`instr(lower(content), lower(${query}))`
    : sql`instr(content, ${query})`;
  // One pass over the text also gives its span of keys, which keeps a common word's tokens in other texts out of it.
  return sql`phrases where +text_id = ${textId} and key in (
    with pass as materialized (
      select min(key) as low, max(key) as high, json_group_array(key) filter (where ${holdsQuery}) as written
      from phrases where text_id = ${textId})
    select value from pass, json_each(written)
    union all select phrase_key from pass cross join ${meant} as meant
    cross join tokens on word_key = meant.key and phrase_key between low and high)`;
}

export async function findIndexes(
  db: Db,
  textId: string,
  query: string,
): Promise<number[]> {
  const [indexes] = await db.get<[string]>(
    sql`select json_group_array(phrase_index order by phrase_index) from ${phrasesWith(textId, query)}`,
  );
  return JSON.parse(indexes);
}

type MatchRow = [
  index: number,
  content: string,
  start: number,
  end: number,
  total: number,
];

export async function findMatches(
  db: Db,
  textId: string,
  query: string,
  { offset, limit }: Page,
): Promise<Match[]> {
  const meant = wordsMeantBy(query);
  // Beside min(), SQLite takes the end from the same token.
  const rows = await db.values<MatchRow>(sql`
    with found as materialized (select key, phrase_index as place from ${phrasesWith(textId, query, meant)})
    select place, content, min(char_offset), char_offset + length, (select count(*) from found)
    from (select * from found order by place limit ${limit} offset ${offset}) cross join phrases using (key)
    left join tokens on phrase_key = key and +word_key in ${meant}
    group by place order by place`);
  return rows.map(([index, content, start, end, total]) => ({
    index,
    content,
    total,
    ...(writtenSpan(content, query) ?? { start, end }),
  }));
}
