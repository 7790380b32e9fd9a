/** Draws the cards of a sitting, and stores the answers. */
import type { Word } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';

import { wordName } from '../../lib/ids';
import type { Card } from '../../lib/review/card';
import { schedule, type Answer } from '../../lib/review/schedule';
import type { ReviewScope } from '../../lib/review/scope';
import { SITTING_SIZE } from '../../lib/review/sitting';
import { recordStudyDay } from '../achievements/studyDays';
import type { Dictionary } from '../dictionary/dictionary';
import type { Db } from '../orm';
import type { Transaction } from '../transaction';
import { updateWordCards } from '../words/vocab';
import { isDueBy, readCards, type ListedCard } from './cards';
import { updateKanjiCard, withKanjiEntries, type ListedKanji } from './kanji';
import { withSources } from './sources';
import { withEntries, type SourcedWord } from './vocabulary';

export type ReviewCard = SourcedWord | ListedKanji;

async function drawDueThenNew(
  db: Db,
  scope: ReviewScope,
  now: number,
): Promise<ListedCard[]> {
  const due = await readCards(db, scope, {
    where: isDueBy(now),
    order: sql`due_at, key`,
    limit: SITTING_SIZE,
  });
  const fresh = await readCards(db, scope, {
    where: sql`status = 'unknown'`,
    limit: SITTING_SIZE - due.length,
  });
  return [...due, ...fresh];
}

/** Words that the learner chose come up in their order, due or not. */
async function drawChosen(db: Db, words: Word[]): Promise<ListedCard[]> {
  const cards = await readCards(
    db,
    { deck: 'chosenWords', words },
    { where: sql`status != 'known'` },
  );
  const byName = new Map(cards.map(card => [wordName(card), card]));
  return [...new Set(words.map(wordName))]
    .flatMap(name => byName.get(name) ?? [])
    .slice(0, SITTING_SIZE);
}

export async function drawSitting(
  db: Db,
  dictionary: Dictionary,
  scope: ReviewScope,
  now: number,
): Promise<ReviewCard[]> {
  const cards = await (scope.deck === 'chosenWords'
    ? drawChosen(db, scope.words)
    : drawDueThenNew(db, scope, now));
  return scope.deck === 'kanji'
    ? withKanjiEntries(dictionary, cards)
    : withSources(db, await withEntries(dictionary, cards), scope.textId);
}

export type TakeBack = (tx: Transaction) => Promise<void>;

/** Schedules from the card as it was drawn, so that what is stored is what its button promised. */
export async function storeAnswer(
  tx: Transaction,
  drawn: ReviewCard,
  answer: Answer,
): Promise<TakeBack> {
  const answered = (): Card => schedule(drawn.card, answer, tx.now);
  await recordStudyDay(tx);
  if ('kanji' in drawn) {
    const undo = await updateKanjiCard(tx, drawn.lemma, answered);
    return later => later.save('kanji', undo);
  }
  const undo = await updateWordCards(tx, [drawn], answered);
  return later => later.save('vocab', undo);
}
