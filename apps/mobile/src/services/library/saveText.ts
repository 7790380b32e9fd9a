/** Adds a text to the library, or changes its details. Each is all or nothing. */
import type { Payload, Phrase } from '@surayomi/contract';

import { claimAuthorName, deleteUnusedAuthor } from '../../db/library/authors';
import { deleteText } from '../../db/library/deleteText';
import { saveMedia, type MediaChange } from '../../db/media/attachments';
import { readTextSummary } from '../../db/texts/textSummaries';
import type { Transaction } from '../../db/transaction';
import { forEachYielding } from '../../lib/async/yielding';
import type { ImportedText } from '../../lib/importing/importText';
import type { Watch } from '../analysis';
import type { Learner } from '../learner';

export interface TextDetails {
  title: string;
  /** Empty for none. A name that is not in the registry is added to it. */
  authorName: string;
  tags: string[];
}

export interface TextEdit {
  details: TextDetails;
  media?: MediaChange;
}

export interface NewText extends TextEdit {
  imported: ImportedText;
}

type Origin = Pick<Payload<'texts'>, 'sourceType' | 'mediaKind' | 'createdAt'>;

/** Gives the id of the author if they had to be added. */
async function writeText(
  tx: Transaction,
  { device }: Learner,
  textId: string,
  { details: { title, authorName, tags }, media }: TextEdit,
  { sourceType, mediaKind, createdAt }: Origin,
): Promise<string | null> {
  const id = device.randomId();
  const authorId =
    authorName === ''
      ? null
      : await claimAuthorName(tx, { id, name: authorName });
  await tx.save('texts', [
    {
      rowId: textId,
      payload: { title, authorId, tags, sourceType, mediaKind, createdAt },
    },
  ]);
  await saveMedia(tx, textId, media);
  return authorId === id ? id : null;
}

/** Gives the text's id once it is analysed, or null if that was cancelled. A cancel or a failure leaves nothing behind. */
export function addText(
  learner: Learner,
  text: NewText,
  watch: Watch = {},
): Promise<string | null> {
  return learner.sync.holdDuring(() => storeAndAnalyse(learner, text, watch));
}

async function storeAndAnalyse(
  learner: Learner,
  { imported, ...edit }: NewText,
  watch: Watch,
): Promise<string | null> {
  const { analysis, database, device } = learner;
  const textId = device.randomId();
  const phrases: Phrase[] = [];
  await forEachYielding(imported.phrases, phrase =>
    phrases.push({ id: device.randomId(), ...phrase }),
  );

  const addedAuthorId = await database.write(async tx => {
    await tx.save('phrases', [{ rowId: textId, payload: { phrases } }]);
    return writeText(tx, learner, textId, edit, {
      sourceType: imported.sourceType,
      mediaKind: null,
      createdAt: tx.now.toISOString(),
    });
  });

  let kept = false;
  try {
    await analysis.analyseText(textId, watch);
    kept = !watch.signal?.aborted;
    return kept ? textId : null;
  } finally {
    if (!kept) {
      await database.write(async tx => {
        await deleteText(tx, textId);
        if (addedAuthorId) {
          await deleteUnusedAuthor(tx, addedAuthorId);
        }
      });
    }
  }
}

/** Takes only what was changed, so as not to outdate another device's edit. A text deleted meanwhile stays deleted. */
export function editDetails(
  learner: Learner,
  textId: string,
  { details, media }: Partial<TextEdit>,
): Promise<void> {
  return learner.database.write(async tx => {
    const text = await readTextSummary(tx.db, textId);
    if (text) {
      await (details
        ? writeText(tx, learner, textId, { details, media }, text)
        : saveMedia(tx, textId, media));
    }
  });
}
