/** The learner's way through a text: finding phrases, their place, and finishing. */
import { and, eq, sql } from 'drizzle-orm';

import { recordStudyDay } from '../achievements/studyDays';
import type { Db } from '../orm';
import { phrases } from '../schema/library';
import type { Transaction } from '../transaction';
import type { PhraseRef } from '../words/vocab';

export async function findPhraseIndex(
  db: Db,
  { textId, phraseId }: PhraseRef,
): Promise<number | null> {
  const phrase = await db
    .select({ index: phrases.index })
    .from(phrases)
    .where(and(eq(phrases.id, phraseId), eq(phrases.textId, textId)))
    .get();
  return phrase?.index ?? null;
}

/** The indexes of the phrases that hold `query` as written, or a word whose lemma it is or that is read as `kana`. */
export async function searchPhrases(
  db: Db,
  textId: string,
  query: string,
  kana: string,
): Promise<number[]> {
  const holdsQuery = /[a-z]/i.test(query)
    ? sql`instr(lower(content), lower(${query}))`
    : sql`instr(content, ${query})`;
  // The span of keys keeps a common word's tokens in other texts out of it.
  const [indexes] = await db.get<[string]>(sql`
    select json_group_array(phrase_index order by phrase_index) from phrases
    where text_id = ${textId} and (${holdsQuery} or key in (
      select phrase_key
      from (select min(key) as low, max(key) as high from phrases where text_id = ${textId})
      cross join (select key from words where lemma = ${query} or reading = ${kana}) as meant
      cross join tokens on word_key = meant.key and phrase_key between low and high))`);
  return JSON.parse(indexes);
}

export async function savePosition(
  tx: Transaction,
  textId: string,
  index: number,
): Promise<void> {
  const phrase = await tx.db
    .select({ id: phrases.id })
    .from(phrases)
    .where(and(eq(phrases.textId, textId), eq(phrases.index, index)))
    .get();
  if (phrase) {
    await tx.save('positions', [
      {
        rowId: textId,
        payload: { phraseId: phrase.id, readAt: tx.now.toISOString() },
      },
    ]);
    await recordStudyDay(tx);
  }
}

export async function setFinished(
  tx: Transaction,
  textId: string,
  finished: boolean,
): Promise<void> {
  await tx.save('finishes', [
    {
      rowId: textId,
      payload: finished ? { finishedAt: tx.now.toISOString() } : null,
    },
  ]);
  if (finished) {
    await recordStudyDay(tx);
  }
}
