/** The learner's words that use a kanji. */
import type { Word } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';

import { wordName } from '../../lib/ids';
import type { Dictionary } from '../dictionary/dictionary';
import type { Db } from '../orm';
import type { Page } from '../page';
import { isAnyWordOf } from '../words/wordKeys';
import { readCards } from './cards';
import { withEntries, type ListedWord } from './vocabulary';

export interface KanjiWord extends ListedWord {
  /** How the word is written with the kanji. Empty when that is only a curiosity, as 亜米利加 is. */
  spelling: string;
}

const TEXTS_SAMPLED = 3;
const PHRASES_SAMPLED = 50;

/** A text may write a word with a kanji that its headword lacks, as 解る for 分かる. */
async function sampleWordsWritten(db: Db, char: string): Promise<Word[]> {
  const rows = await db.values<[string, string]>(sql`
    select distinct lemma, words.reading from (
      select key, content from phrases
      where instr(content, ${char}) and text_id in
        (select text_id from text_kanji where char = ${char} order by count desc limit ${TEXTS_SAMPLED})
      limit ${PHRASES_SAMPLED}) as sample
    cross join tokens on phrase_key = sample.key
    cross join words on words.key = word_key
    where counted and instr(substr(content, char_offset + 1, length), ${char})`);
  return rows.map(([lemma, reading]) => ({ lemma, reading }));
}

export async function readKanjiWords(
  db: Db,
  dictionary: Dictionary,
  char: string,
  page: Page,
): Promise<KanjiWord[]> {
  const written = await sampleWordsWritten(db, char);
  const writtenNames = new Set(written.map(wordName));
  const cards = await readCards(
    db,
    { deck: 'words' },
    { ...page, where: sql`(instr(lemma, ${char}) or ${isAnyWordOf(written)})` },
  );
  return (await withEntries(dictionary, cards)).map(word => {
    const { lemma, entry } = word;
    const spellings = [
      entry?.headword ?? lemma,
      ...(entry && writtenNames.has(wordName(word)) ? entry.spellings : []),
    ];
    return {
      ...word,
      spelling: spellings.find(form => form.includes(char)) ?? '',
    };
  });
}
