/** Marks many words at once, and takes that back. */
import type { Word } from '@surayomi/japanese';
import { and, desc, eq, gte, lte, or } from 'drizzle-orm';

import { tiersOf } from '../../lib/achievements/tiers';
import { yieldNow } from '../../lib/async/yielding';
import { chunks } from '../../lib/lists/chunks';
import { withStatus } from '../../lib/review/card';
import { isKnown } from '../achievements/progress';
import { isAnyOf } from '../bulk';
import type { Db } from '../orm';
import { markings } from '../schema/markings';
import { achievements, words } from '../schema/study';
import { withSources } from '../study/sources';
import type { Transaction } from '../transaction';
import { updateWordCards, type VocabUndo } from '../words/vocab';

export type Marking = Omit<typeof markings.$inferSelect, 'undoJson'>;

export interface NewMarking extends Pick<
  Marking,
  'kind' | 'subject' | 'status'
> {
  words: readonly Word[];
  /** The text that the words take their source phrase from. */
  textId?: string;
}

const WORDS_PER_STEP = 500;
const MARKINGS_KEPT = 20;

const summary = {
  key: markings.key,
  kind: markings.kind,
  subject: markings.subject,
  status: markings.status,
  wordCount: markings.wordCount,
  markedAt: markings.markedAt,
};

/** Never lowers a status. Null when no word changed. */
export async function markWords(
  tx: Transaction,
  { words: list, textId, ...about }: NewMarking,
  onProgress?: (share: number) => void,
): Promise<Marking | null> {
  const undo: VocabUndo = [];
  const steps = chunks(list, WORDS_PER_STEP);
  for (const [done, step] of steps.entries()) {
    const met = textId ? await withSources(tx.db, step, textId) : step;
    const changed = await updateWordCards(tx, met, card =>
      card.status === 'known' ? card : withStatus(card, about.status, tx.now),
    );
    undo.push(...changed);
    onProgress?.((done + 1) / steps.length);
    await yieldNow();
  }
  if (undo.length === 0) {
    return null;
  }
  const [marking] = await tx.db
    .insert(markings)
    .values({
      ...about,
      wordCount: undo.length,
      markedAt: tx.now.toISOString(),
      undoJson: JSON.stringify(undo),
    })
    .returning(summary);
  await tx.db
    .delete(markings)
    .where(lte(markings.key, marking.key - MARKINGS_KEPT));
  return marking;
}

/** A list imported by mistake must not leave "2,000 words known" behind. */
async function withdrawAchievements(
  tx: Transaction,
  markedAt: string,
): Promise<void> {
  const known = await tx.db.$count(words, isKnown);
  const codes = tiersOf('words')
    .filter(({ goal }) => goal > known)
    .map(({ code }) => code);
  const unearned = await tx.db
    .select({ id: achievements.id })
    .from(achievements)
    .where(
      and(
        isAnyOf(achievements.code, codes),
        gte(achievements.unlockedAt, markedAt),
      ),
    );
  await tx.remove(
    'achievements',
    unearned.map(({ id }) => id),
  );
}

/** A word that has been reviewed or marked since keeps that later work. Gives the number of words put back. */
export async function undoMarking(
  tx: Transaction,
  key: number,
): Promise<number> {
  const [marking] = await tx.db
    .delete(markings)
    .where(eq(markings.key, key))
    .returning();
  if (!marking) {
    return 0;
  }
  // Marking stamps a word as known, or as due, at that very moment, and any later act replaces the stamp.
  const stamped = await tx.db
    .select({ id: words.id })
    .from(words)
    .where(
      or(
        eq(words.knownAt, marking.markedAt),
        eq(words.dueAt, marking.markedAt),
      ),
    );
  const untouched = new Set(stamped.map(({ id }) => id));
  const before: VocabUndo = JSON.parse(marking.undoJson);
  const undo = before.filter(({ rowId }) => untouched.has(rowId));
  for (const step of chunks(undo, WORDS_PER_STEP)) {
    await tx.save('vocab', step);
  }
  if (marking.status === 'known') {
    await withdrawAchievements(tx, marking.markedAt);
  }
  return undo.length;
}

/** The newest first. */
export function readMarkings(db: Db): Promise<Marking[]> {
  return db.select(summary).from(markings).orderBy(desc(markings.key));
}
