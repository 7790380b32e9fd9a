/** Lists and counts the cards of any deck. A kanji is read as a word of one character without a reading. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { endOfDay } from 'date-fns/endOfDay';
import { sql, type SQL } from 'drizzle-orm';

import { newCard, type Card } from '../../lib/review/card';
import type { CardSort, ReviewScope } from '../../lib/review/scope';
import type { Db } from '../orm';
import type { Page } from '../page';
import { isAnyWordOf } from '../words/wordKeys';

export interface ListedCard extends Word {
  /** How often it stands in the library, or in the text that the scope names. */
  count: number;
  card: Card;
}

/** The card of a word or kanji that the learner has not met. */
export function unlistedCard({ lemma, reading }: Word): ListedCard {
  return { lemma, reading, count: 0, card: newCard };
}

const isListed = sql`(status != 'unknown' or seen_count > 0)`;

function deckOf(scope: ReviewScope): SQL {
  if (scope.deck === 'kanji') {
    return sql`
      select *, rowid as key, rowid as recency, char as lemma, '' as reading, seen_count as count
      from kanji where ${isListed}`;
  }
  if (scope.deck === 'chosenWords') {
    return sql`select *, seen_count as count from words where ${isAnyWordOf(scope.words)}`;
  }
  return scope.textId === undefined
    ? sql`select *, seen_count as count from words where ${isListed}`
    : sql`select words.*, count from text_words cross join words on words.key = word_key where text_id = ${scope.textId}`;
}

/** Goes by the name `words`, so that conditions on that table apply to it. */
function cardsOf(scope: ReviewScope): SQL {
  const status = scope.deck === 'chosenWords' ? undefined : scope.status;
  return sql`(${deckOf(scope)} ${status && sql`and status = ${status}`}) as words`;
}

export const cardOrders: Record<CardSort, SQL> = {
  frequency: sql`count desc, key`,
  recency: sql`recency desc, key desc`,
};

export function isDueBy(day: number | string): SQL {
  return sql`status = 'learning' and due_at <= ${endOfDay(day).toISOString()}`;
}

interface Selection extends Partial<Page> {
  where?: SQL;
  order?: SQL;
}

type CardRow = [
  lemma: string,
  reading: string,
  count: number,
  status: Status,
  dueAt: string | null,
  intervalDays: number,
  ease: number,
];

export async function readCards(
  db: Db,
  scope: ReviewScope,
  {
    where = sql`true`,
    order = cardOrders.frequency,
    offset = 0,
    limit = -1,
  }: Selection = {},
): Promise<ListedCard[]> {
  const [json] = await db.get<[string]>(sql`
    select json_group_array(json_array(lemma, reading, count, status, due_at, interval_days, ease))
    from (select * from ${cardsOf(scope)} where ${where} order by ${order} limit ${limit} offset ${offset})`);
  const rows: CardRow[] = JSON.parse(json);
  return rows.map(
    ([lemma, reading, count, status, dueAt, intervalDays, ease]) => ({
      lemma,
      reading,
      count,
      card: { status, dueAt, intervalDays, ease },
    }),
  );
}

export async function countCards(
  db: Db,
  scope: ReviewScope,
  where: SQL = sql`true`,
): Promise<number> {
  const [count] = await db.get<[number]>(
    sql`select count(*) from ${cardsOf(scope)} where ${where}`,
  );
  return count;
}

export interface Tally extends Record<Status, number> {
  all: number;
  due: number;
  /** The first day with cards due, when today has none. */
  next: { dueAt: string; count: number } | null;
}

async function readNextDue(db: Db, scope: ReviewScope): Promise<Tally['next']> {
  const [dueAt] = await db.get<[string | null]>(
    sql`select min(due_at) from ${cardsOf(scope)} where status = 'learning' and due_at is not null`,
  );
  return dueAt === null
    ? null
    : { dueAt, count: await countCards(db, scope, isDueBy(dueAt)) };
}

export async function readTally(
  db: Db,
  scope: ReviewScope,
  now: number,
): Promise<Tally> {
  const counts = await db.values<[Status, number]>(
    sql`select status, count(*) from ${cardsOf(scope)} group by status`,
  );
  const { unknown = 0, learning = 0, known = 0 } = Object.fromEntries(counts);
  const due = learning > 0 ? await countCards(db, scope, isDueBy(now)) : 0;
  return {
    unknown,
    learning,
    known,
    all: unknown + learning + known,
    due,
    next: learning > 0 && due === 0 ? await readNextDue(db, scope) : null,
  };
}
