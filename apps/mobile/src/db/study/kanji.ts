/** The learner's kanji, with their dictionary entries and the texts that hold them. */
import { desc, eq, sql } from 'drizzle-orm';

import { derivedId } from '../../lib/ids';
import { newCard, type Card } from '../../lib/review/card';
import { jsonValues } from '../bulk';
import type { Dictionary, KanjiEntry } from '../dictionary/dictionary';
import type { Db } from '../orm';
import { textKanji } from '../schema/analysis';
import { texts } from '../schema/library';
import { readRow } from '../synced/readRow';
import type { Change } from '../synced/syncedTable';
import type { Transaction } from '../transaction';
import { readCards, unlistedCard, type ListedCard } from './cards';

export interface ListedKanji extends ListedCard {
  /** Null for a kanji that the dictionary lacks. */
  kanji: KanjiEntry | null;
}

export async function withKanjiEntries(
  dictionary: Dictionary,
  cards: readonly ListedCard[],
): Promise<ListedKanji[]> {
  const entries = await dictionary.kanji(cards.map(card => card.lemma));
  return cards.map((card, at) => ({ ...card, kanji: entries[at] ?? null }));
}

export async function readKanjiCard(db: Db, char: string): Promise<ListedCard> {
  const [listed] = await readCards(
    db,
    { deck: 'kanji' },
    { where: sql`lemma = ${char}` },
  );
  return listed ?? unlistedCard({ lemma: char, reading: '' });
}

/** Saving what it gives takes the change back. */
export async function updateKanjiCard(
  tx: Transaction,
  char: string,
  update: (card: Card) => Card,
): Promise<Change<'kanji'>[]> {
  const rowId = derivedId('kanji', char);
  const before = await readRow(tx.db, 'kanji', rowId);
  const card = update(before ?? newCard);
  if (card === (before ?? newCard)) {
    return [];
  }
  await tx.save('kanji', [{ rowId, payload: { ...card, char } }]);
  return [{ rowId, payload: before }];
}

export interface TextsInBrief {
  textCount: number;
  /** The title of the newest. */
  textTitle: string | null;
}

export async function withTextsInBrief<T extends ListedCard>(
  db: Db,
  cards: readonly T[],
): Promise<(T & TextsInBrief)[]> {
  const rows = await db.values<[number, string | null]>(sql`
    select (select count(*) from text_kanji where char = value),
      (select title from text_kanji cross join texts on texts.id = text_id
        where char = value order by text_kanji.rowid desc limit 1)
    from ${jsonValues(cards.map(card => card.lemma))}`);
  return rows.map(([textCount, textTitle], at) => ({
    ...cards[at],
    textCount,
    textTitle,
  }));
}

export interface KanjiText {
  id: string;
  title: string;
  count: number;
}

export async function readKanjiTexts(
  db: Db,
  char: string,
): Promise<KanjiText[]> {
  return db
    .select({ id: texts.id, title: texts.title, count: textKanji.count })
    .from(textKanji)
    .innerJoin(texts, eq(texts.id, textKanji.textId))
    .where(eq(textKanji.char, char))
    .orderBy(desc(textKanji.count), texts.title);
}
