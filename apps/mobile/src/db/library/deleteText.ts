/** Deletes a text with all that is only about it. Marked words, notes and bookmarks stay. */
import { readWordChoices } from '../texts/wordChoices';
import type { Transaction } from '../transaction';

const keyedByText = [
  'texts',
  'phrases',
  'positions',
  'finishes',
  'trainingSettings',
] as const;

export async function deleteText(
  tx: Transaction,
  textId: string,
): Promise<void> {
  for (const table of keyedByText) {
    await tx.remove(table, [textId]);
  }
  const choices = await readWordChoices(tx.db, textId);
  await tx.remove(
    'wordChoices',
    choices.map(choice => choice.id),
  );
}
