/** Keeps the reading position and the training range on the same words after an edit. */
import type { Phrase } from '@surayomi/contract';

import {
  firstRemaining,
  lastRemaining,
  type Trail,
} from '../../lib/editing/trail';
import { readRow } from '../synced/readRow';
import type { Transaction } from '../transaction';

interface Edit {
  textId: string;
  before: readonly Phrase[];
  after: readonly Phrase[];
  trail: Trail;
}

/** Editing is not reading, so the position keeps its time. */
async function followPosition(
  tx: Transaction,
  { textId, before, after, trail }: Edit,
): Promise<void> {
  const position = await readRow(tx.db, 'positions', textId);
  const oldIndex = before.findIndex(({ id }) => id === position?.phraseId);
  if (!position || oldIndex < 0) {
    return;
  }
  const index =
    firstRemaining(before.slice(oldIndex), trail) ?? after.length - 1;
  const phraseId = after[index].id;
  if (phraseId !== position.phraseId) {
    await tx.save('positions', [
      { rowId: textId, payload: { ...position, phraseId } },
    ]);
  }
}

async function followRange(
  tx: Transaction,
  { textId, before, after, trail }: Edit,
): Promise<void> {
  const settings = await readRow(tx.db, 'trainingSettings', textId);
  if (!settings) {
    return;
  }
  const trained = before.slice(settings.start - 1, settings.end);
  const start = (firstRemaining(trained, trail) ?? 0) + 1;
  const end = (lastRemaining(trained, trail) ?? after.length - 1) + 1;
  if (start !== settings.start || end !== settings.end) {
    await tx.save('trainingSettings', [
      { rowId: textId, payload: { ...settings, start, end } },
    ]);
  }
}

export async function followPlaces(tx: Transaction, edit: Edit): Promise<void> {
  await followPosition(tx, edit);
  await followRange(tx, edit);
}
