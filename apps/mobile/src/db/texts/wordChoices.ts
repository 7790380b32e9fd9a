/** The words that the learner has chosen in place of the analyser's. */
import type { Payload } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import { derivedId } from '../../lib/ids';
import { supersedes } from '../../lib/reading/wordChoices';
import type { Db } from '../orm';
import { wordChoices } from '../schema/library';
import type { Transaction } from '../transaction';

export function wordChoiceId({
  textId,
  phraseId,
  offset,
  surface,
}: Payload<'wordChoices'>): string {
  return derivedId('wordChoices', textId, phraseId, offset, surface);
}

/** Choices for one spot come last, which lets them win. */
export function readWordChoices(
  db: Db,
  textId: string,
): Promise<(typeof wordChoices.$inferSelect)[]> {
  return db
    .select()
    .from(wordChoices)
    .where(eq(wordChoices.textId, textId))
    .orderBy(wordChoices.offset, wordChoices.id);
}

/** Saves the choice made at one spot, for that spot or for the whole text. */
export async function chooseWord(
  tx: Transaction,
  here: Payload<'wordChoices'>,
  throughout: boolean,
): Promise<void> {
  const earlier = await readWordChoices(tx.db, here.textId);
  await tx.remove(
    'wordChoices',
    earlier
      .filter(choice => supersedes(here, throughout, choice))
      .map(choice => choice.id),
  );

  // A choice for the whole text never cuts a longer word, so the tapped spot needs its own.
  const payloads = throughout
    ? [here, { ...here, phraseId: null, offset: null }]
    : [here];
  await tx.save(
    'wordChoices',
    payloads.map(payload => ({
      rowId: wordChoiceId(payload),
      payload,
    })),
  );
}
