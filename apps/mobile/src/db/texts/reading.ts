/** The learner's way through a text: their place, and finishing. */
import { and, eq } from 'drizzle-orm';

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
