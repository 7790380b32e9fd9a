/** Stores tokens, and keeps every word count in step with them. */
import type { Token, Word } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';

import { wordName } from '../../lib/ids';
import { wordOf } from '../../lib/reading/shownToken';
import { insertAll, isAnyOf, jsonValues } from '../bulk';
import type { Db } from '../orm';
import { tokens } from '../schema/analysis';
import { ensureWordKeys } from '../words/wordKeys';
import { recountStale } from './staleness';

export interface AnalysedPhrase {
  key: number;
  /** The phrase's staleness when it was read for analysis. */
  staleness: number;
  tokens: Token[];
}

/** Adds these phrases' tokens to the counts of their text and of the library, or takes them away. */
async function shiftWordCounts(
  db: Db,
  textId: string,
  phraseKeys: number[],
  sign: 1 | -1,
): Promise<void> {
  const shift = sql`(
    select word_key, ${sign} * count(*) as amount from tokens
    where ${isAnyOf(tokens.phraseKey, phraseKeys)} and counted group by +word_key
  ) as shift`;
  await db.run(sql`
    insert into text_words (text_id, word_key, count) select ${textId}, word_key, amount from ${shift} where true
    on conflict do update set count = count + excluded.count`);
  await db.run(
    sql`update words set seen_count = seen_count + amount from ${shift} where key = word_key`,
  );
  await db.run(sql`
    update text_stats set (word_count, known_count, learning_count, unique_words) = (
      select word_count + total(amount),
        known_count + total(amount * (status = 'known')),
        learning_count + total(amount * (status = 'learning')),
        unique_words + total(count = amount) - total(count = 0)
      from ${shift}
      cross join words on words.key = shift.word_key
      cross join text_words on text_words.text_id = ${textId} and text_words.word_key = shift.word_key
    ) where text_id = ${textId}`);
  if (sign < 0) {
    await db.run(sql`
      delete from text_words
      where text_id = ${textId} and word_key in (select word_key from ${shift}) and count = 0`);
  }
}

export async function forgetTokens(
  db: Db,
  textId: string,
  phraseKeys: number[],
): Promise<void> {
  await shiftWordCounts(db, textId, phraseKeys, -1);
  await db.delete(tokens).where(isAnyOf(tokens.phraseKey, phraseKeys));
}

/** Marks phrases fresh and gives their keys, leaving out any that changed while they were being analysed. */
async function claim(
  db: Db,
  analysed: readonly AnalysedPhrase[],
): Promise<Set<number>> {
  const rows = await db.values<[number]>(sql`
    update phrases set staleness = 0
    from ${jsonValues(analysed.map(phrase => [phrase.key, phrase.staleness]))}
    where phrases.key = value ->> 0 and staleness = value ->> 1
    returning key`);
  return new Set(rows.flat());
}

export async function storeTokens(
  db: Db,
  textId: string,
  analysed: readonly AnalysedPhrase[],
): Promise<void> {
  const claimed = await claim(db, analysed);
  const found: { phraseKey: number; token: Token; name: string }[] = [];
  const wordsByName = new Map<string, Word>();
  for (const phrase of analysed.filter(({ key }) => claimed.has(key))) {
    for (const token of phrase.tokens) {
      if (token.kind !== 'punctuation' || token.reading !== '') {
        const word = wordOf(token);
        const name = wordName(word);
        wordsByName.set(name, word);
        found.push({ phraseKey: phrase.key, token, name });
      }
    }
  }

  await forgetTokens(db, textId, [...claimed]);
  const wordKeys = await ensureWordKeys(db, [...wordsByName.values()]);
  await insertAll(
    db,
    tokens,
    found.flatMap(({ phraseKey, token, name }) => {
      const { offset, surface, reading, kind, counted, forms } = token;
      const wordKey = wordKeys.get(name);
      // Half a surrogate pair does not come back from SQLite as it went in, and is no word.
      return wordKey === undefined
        ? []
        : {
            phraseKey,
            offset,
            length: surface.length,
            reading,
            wordKey,
            kind,
            counted,
            forms: forms.join(),
          };
    }),
  );
  await shiftWordCounts(db, textId, [...claimed], 1);
  await recountStale(db);
}
