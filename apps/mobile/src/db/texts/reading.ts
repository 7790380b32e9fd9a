/** The learner's way through a text: finding phrases, their place, and finishing. */
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../orm';
import { phrases } from '../schema/library';
import { recordStudyDay } from '../studyDays';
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
  const rows = await db.values<[number]>(sql`
    select phrase_index from phrases
    where text_id = ${textId} and (instr(lower(content), lower(${query})) or key in (
      select phrase_key from text_words
      cross join words on words.key = text_words.word_key
      cross join tokens on tokens.word_key = words.key
      where text_id = ${textId} and (lemma = ${query} or words.reading = ${kana})))
    order by phrase_index`);
  return rows.flat();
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
