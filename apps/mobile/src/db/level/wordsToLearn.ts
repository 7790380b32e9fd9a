/** The words not yet known that count for most, in one text or in all the unfinished ones. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { sql, type SQL } from 'drizzle-orm';

import { nextGoal } from '../../lib/level/goal';
import { comprehension } from '../../lib/reading/comprehension';
import type { Db } from '../orm';
import type { TextSummary } from '../texts/textSummaries';

export interface WordToLearn extends Word {
  status: Status;
  /** Its tokens in the texts concerned. */
  count: number;
  /** How many of them have it, when there are several. */
  textCount?: number;
}

export interface WordPlan {
  words: WordToLearn[];
  /** Comprehension once the words are known. */
  figure: number;
}

type Row = [
  lemma: string,
  reading: string,
  status: Status,
  count: number,
  textCount?: number,
];

async function readWords(db: Db, query: SQL): Promise<WordToLearn[]> {
  const rows = await db.values<Row>(query);
  return rows.map(([lemma, reading, status, count, textCount]) => ({
    lemma,
    reading,
    status,
    count,
    textCount,
  }));
}

/** Of equally frequent words it takes those being learned, then those that help most in other texts. */
export async function readPlan(db: Db, text: TextSummary): Promise<WordPlan> {
  const notKnown = sql`from text_words cross join words on words.key = word_key
    where text_id = ${text.id} and status != 'known'`;
  const [counts] = await db.get<[string]>(
    sql`select json_group_array(count order by count desc) ${notKnown}`,
  );
  const { size, figure } = nextGoal(text, JSON.parse(counts));
  const words = await readWords(
    db,
    sql`select lemma, reading, status, count ${notKnown}
      order by count desc, status = 'learning' desc, seen_count desc, word_key limit ${size}`,
  );
  return { words, figure };
}

const BEST_WORDS = 20;
const isUnfinished = sql`text_id in (select id from texts where id not in (select id from finishes))`;

function readBestAmong(db: Db, candidates: SQL): Promise<WordToLearn[]> {
  return readWords(
    db,
    sql`select lemma, reading, status, sum(count) as tokens, count(*) as spread
      from (select * from words where status in ('unknown', 'learning') ${candidates}) as candidate
      cross join text_words on word_key = candidate.key
      where +${isUnfinished}
      group by candidate.key order by tokens desc, spread desc, candidate.key limit ${BEST_WORDS}`,
  );
}

export interface LibraryPlan extends WordPlan {
  textCount: number;
  /** Comprehension of the unfinished texts taken as one. */
  current: number;
}

export async function readLibraryPlan(db: Db): Promise<LibraryPlan> {
  // The library's commonest words set a bar, and a word seen less often than that need not be added up.
  const likely = await readBestAmong(
    db,
    sql`order by seen_count desc limit ${2 * BEST_WORDS}`,
  );
  const bar = likely[BEST_WORDS - 1]?.count ?? 1;
  const words = await readBestAmong(db, sql`and seen_count >= ${bar}`);

  const [textCount, known, all] = await db.get<[number, number, number]>(sql`
    select count(*), total(known_count), total(word_count) from text_stats where ${isUnfinished}`);
  const gained = words.reduce((total, word) => total + word.count, 0);
  return {
    words,
    textCount,
    current: comprehension(known, all) ?? 0,
    figure: comprehension(known + gained, all) ?? 0,
  };
}

/** The unknown words of a text, or of its phrases up to and including `lastIndex`. The rarest come first. */
export async function readUnknownWords(
  db: Db,
  textId: string,
  lastIndex?: number,
): Promise<Word[]> {
  const met =
    lastIndex === undefined
      ? sql`select word_key from text_words where text_id = ${textId}`
      : sql`select word_key from phrases cross join tokens on phrase_key = phrases.key
          where text_id = ${textId} and phrase_index <= ${lastIndex} and counted`;
  const rows = await db.values<[string, string]>(sql`
    select lemma, reading from words where key in (${met}) and +status = 'unknown' order by +seen_count, key`);
  return rows.map(([lemma, reading]) => ({ lemma, reading }));
}
