/** What the learner has made of a word, and how they change it. */
import type { Payload, Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';

import { forEachYielding } from '../../lib/async/yielding';
import { vocabId, wordName } from '../../lib/ids';
import { newCard, withStatus, type Card } from '../../lib/review/card';
import type { Db } from '../orm';
import { words } from '../schema/study';
import { vocabTable } from '../synced/cardTables';
import type { Change } from '../synced/syncedTable';
import type { Transaction } from '../transaction';
import { isAnyWordOf } from './wordKeys';

export interface PhraseRef {
  textId: string;
  phraseId: string;
}

/** A word, with the phrase where it was met if there is one. */
export interface MetWord extends Word {
  source?: PhraseRef;
}

/** Saving these takes a change back exactly. */
export type VocabUndo = Change<'vocab'>[];

/** The status of each word, in order. */
export async function readStatuses(
  db: Db,
  list: readonly Word[],
): Promise<Status[]> {
  const rows = await db
    .select({
      lemma: words.lemma,
      reading: words.reading,
      status: words.status,
    })
    .from(words)
    .where(isAnyWordOf(list));
  const byName = new Map(rows.map(row => [wordName(row), row.status]));
  return list.map(word => byName.get(wordName(word)) ?? newCard.status);
}

export interface Standing {
  status: Status;
  /** How often the word stands in one text. */
  count: number;
}

export async function readStanding(
  db: Db,
  { lemma, reading }: Word,
  textId: string,
): Promise<Standing> {
  const [[status, count] = [newCard.status, 0]] = await db.values<
    [Status, number]
  >(sql`
    select status, coalesce(count, 0) from words
    left join text_words on word_key = words.key and text_id = ${textId}
    where lemma = ${lemma} and reading = ${reading}`);
  return { status, count };
}

/** Changes each word's card. A word takes the source given when it has none, or when it starts being learned. */
export async function updateWordCards(
  tx: Transaction,
  list: readonly MetWord[],
  update: (card: Card) => Card,
): Promise<VocabUndo> {
  const byId = new Map<string, MetWord>();
  // An id is a hash, and thousands of them would freeze the screen.
  await forEachYielding(list, word => byId.set(vocabId(word), word));
  const stored = await vocabTable.read(tx.db, [...byId.keys()]);
  const changes: Change<'vocab'>[] = [];

  for (const [rowId, word] of byId) {
    const before = stored.get(rowId);
    const card = update(before ?? newCard);
    if (card !== (before ?? newCard)) {
      changes.push({ rowId, payload: toPayload(word, card, before, tx.now) });
    }
  }
  await tx.save('vocab', changes);
  return changes.map(({ rowId }) => ({
    rowId,
    payload: stored.get(rowId) ?? null,
  }));
}

function toPayload(
  word: MetWord,
  card: Card,
  before: Payload<'vocab'> | undefined,
  now: Date,
): Payload<'vocab'> {
  const startsLearning =
    card.status === 'learning' && before?.status !== 'learning';
  const source =
    startsLearning || !before?.firstPhraseId ? word.source : undefined;
  return {
    ...card,
    lemma: word.lemma,
    reading: word.reading,
    firstTextId: source?.textId ?? before?.firstTextId ?? null,
    firstPhraseId: source?.phraseId ?? before?.firstPhraseId ?? null,
    knownAt:
      card.status === 'known' ? (before?.knownAt ?? now.toISOString()) : null,
  };
}

export function setWordStatus(
  tx: Transaction,
  list: readonly MetWord[],
  status: Status,
): Promise<VocabUndo> {
  return updateWordCards(tx, list, card => withStatus(card, status, tx.now));
}
