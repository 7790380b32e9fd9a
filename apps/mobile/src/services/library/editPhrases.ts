/** Opens a text's phrases for editing, and saves the draft. Sync may have changed or deleted the text in between. */
import type { Payload, Phrase } from '@surayomi/contract';

import { followPlaces } from '../../db/editing/followPlaces';
import { followWords } from '../../db/editing/followWords';
import type { Db } from '../../db/orm';
import { readRow } from '../../db/synced/readRow';
import { readStates } from '../../db/synced/syncQueue';
import { readPhrases, replacePhrases } from '../../db/texts/phrases';
import type { Transaction } from '../../db/transaction';
import type { Draft } from '../../lib/editing/draft';
import { phrasesLeft } from '../../lib/editing/moves';
import { tidyDraft } from '../../lib/editing/tidy';
import { trailOf } from '../../lib/editing/trail';
import { samePhrases } from '../../lib/reading/diffPhrases';
import { saveTextCopy } from '../../sync/conflictCopies';
import type { Learner } from '../learner';

/** A text as it stood when the editor opened. */
export interface OpenedText {
  textId: string;
  details: Payload<'texts'>;
  phrases: Phrase[];
  version: string;
}

/** `replaced`: another device's version gave way, and is kept as a copy. `restored`: another device had deleted the text. */
export type SaveOutcome = 'saved' | 'replaced' | 'restored';

/** It changes whenever the phrases do, here or by sync, and is far quicker to read than a novel. */
async function readVersion(db: Db, textId: string): Promise<string> {
  const [state] = (
    await readStates(db, 'phrases', [{ rowId: textId }])
  ).values();
  return `${state?.updatedAt} ${state?.seenStamp}`;
}

export async function openForEditing(
  db: Db,
  textId: string,
): Promise<OpenedText | null> {
  const details = await readRow(db, 'texts', textId);
  const phrases = await readPhrases(db, textId);
  const version = await readVersion(db, textId);
  return details && phrases.length > 0
    ? { textId, details, phrases, version }
    : null;
}

async function storeDraft(
  tx: Transaction,
  textId: string,
  before: Phrase[],
  draft: Draft,
): Promise<void> {
  const after = draft.phrases;
  // Also keeps a repeated save from moving anything twice.
  if (samePhrases(before, after)) {
    return;
  }
  const trail = trailOf(draft);
  await followWords(tx, textId, trail, phrasesLeft(draft.moves));
  await followPlaces(tx, { textId, before, after, trail });
  await replacePhrases(tx.db, textId, before, after);
  await tx.markChanged('phrases', [textId]);
}

/** All or nothing. Settles once the changed phrases are analysed. */
export async function saveDraft(
  { analysis, database, device }: Learner,
  opened: OpenedText,
  edited: Draft,
): Promise<SaveOutcome> {
  const { textId } = opened;
  const draft = tidyDraft(edited);
  // Words are followed by their tokens, so those must be there.
  await analysis.analyseText(textId);

  const outcome = await database.write(async (tx): Promise<SaveOutcome> => {
    const untouched = (await readVersion(tx.db, textId)) === opened.version;
    const stored = untouched
      ? opened.phrases
      : await readPhrases(tx.db, textId);
    const deleted = !(await readRow(tx.db, 'texts', textId));
    if (deleted) {
      await tx.save('texts', [{ rowId: textId, payload: opened.details }]);
    }
    await storeDraft(tx, textId, stored, draft);

    const nothingLost = [[], opened.phrases, draft.phrases].some(version =>
      samePhrases(stored, version),
    );
    if (nothingLost) {
      return deleted ? 'restored' : 'saved';
    }
    await saveTextCopy(tx, {
      originalId: textId,
      rowId: device.randomId(),
      loser: { phrases: stored },
      randomId: device.randomId,
    });
    return 'replaced';
  });

  await analysis.analyseText(textId);
  return outcome;
}
