/** The sentences of the library that hold a word. */
import type { Word } from '@surayomi/japanese';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../bulk';
import type { Db } from '../orm';
import type { Page } from '../page';
import { phrases, texts } from '../schema/library';
import { readShownPhrases, type ShownPhrase } from '../texts/shownPhrases';
import type { PhraseRef } from '../words/vocab';

export interface Sentence extends ShownPhrase {
  textTitle: string;
}

/** Text by text, the oldest first. */
async function readSentences(
  db: Db,
  where: SQL | undefined,
): Promise<Sentence[]> {
  const found = await readShownPhrases(db, where);
  const titles = await db
    .select({ id: texts.id, title: texts.title })
    .from(texts)
    .where(
      isAnyOf(
        texts.id,
        found.map(phrase => phrase.textId),
      ),
    )
    .orderBy(texts.createdAt);
  return titles.flatMap(({ id, title }) =>
    found
      .filter(phrase => phrase.textId === id)
      .map(phrase => ({ ...phrase, textTitle: title })),
  );
}

function keyOf({ lemma, reading }: Word): SQL {
  return sql`(select key from words where lemma = ${lemma} and reading = ${reading})`;
}

function placesOf(word: Word, { offset, limit }: Page): SQL {
  return sql`(
    select distinct phrase_key from tokens where word_key = ${keyOf(word)}
    order by phrase_key limit ${limit} offset ${offset})`;
}

export function readSentencesWith(
  db: Db,
  word: Word,
  page: Page,
): Promise<Sentence[]> {
  return readSentences(db, sql`${phrases.key} in ${placesOf(word, page)}`);
}

export async function readSentenceAt(
  db: Db,
  { textId, phraseId }: PhraseRef,
): Promise<Sentence | undefined> {
  const [sentence] = await readSentences(
    db,
    and(eq(phrases.id, phraseId), eq(phrases.textId, textId)),
  );
  return sentence;
}

/** Keeps the search quick for a word that stands in every other sentence. */
const MOST_CANDIDATES = 1000;
const BEST_LENGTH = 20;

/** A sentence of comfortable length, other than `except`, in which `word` stands among known words only. */
export async function readEasySentence(
  db: Db,
  word: Word,
  except = '',
): Promise<Sentence | undefined> {
  const otherWords = sql`
    select 1 from tokens cross join words on words.key = word_key
    where tokens.phrase_key = easy.key and counted and word_key != ${keyOf(word)}`;
  const [sentence] = await readSentences(
    db,
    sql`${phrases.key} = (
      select key from phrases as easy
      where key in ${placesOf(word, { offset: 0, limit: MOST_CANDIDATES })} and content != ${except}
        and not exists (${otherWords} and status != 'known') and exists (${otherWords})
      order by abs(length(content) - ${BEST_LENGTH}), key limit 1)`,
  );
  return sentence;
}
