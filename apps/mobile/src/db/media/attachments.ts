/** A text's media: the kind that syncs, and the file that this device holds. */
import { and, eq, sql } from 'drizzle-orm';

import { upsertAll } from '../bulk';
import type { Db } from '../orm';
import { texts } from '../schema/library';
import { attachments } from '../schema/media';
import { readRow } from '../synced/readRow';
import type { Transaction } from '../transaction';

export type Attachment = Omit<typeof attachments.$inferSelect, 'textId'>;

/** A new file, null to remove the media, or undefined to leave it as it is. */
export type MediaChange = Attachment | null | undefined;

export interface StoredMedia {
  /** True also when it was attached on another device. */
  hasMedia: boolean;
  attachment: Attachment | null;
}

export async function readMedia(db: Db, textId: string): Promise<StoredMedia> {
  const [row] = await db
    .select({ kind: texts.mediaKind, attachment: attachments })
    .from(texts)
    .leftJoin(attachments, eq(attachments.textId, texts.id))
    .where(eq(texts.id, textId));
  return row?.kind
    ? { hasMedia: true, attachment: row.attachment }
    : { hasMedia: false, attachment: null };
}

/** Call it after the text's own row has been saved. */
export async function saveMedia(
  tx: Transaction,
  textId: string,
  change: MediaChange,
): Promise<void> {
  if (change === undefined) {
    return;
  }
  await (change
    ? upsertAll(tx.db, attachments, [{ ...change, textId }])
    : tx.db.delete(attachments).where(eq(attachments.textId, textId)));

  const mediaKind = change?.kind ?? null;
  const text = await readRow(tx.db, 'texts', textId);
  // Relinking alone is no edit, and must not outdate one made on another device.
  if (text && text.mediaKind !== mediaKind) {
    await tx.save('texts', [
      { rowId: textId, payload: { ...text, mediaKind } },
    ]);
  }
}

/**
 * Forgets the files of texts that are gone or have no media any more, and gives
 * the paths of the rest. A text deleted elsewhere may come back later in the
 * same round of sync, so until `caughtUp` only this device's own acts count.
 */
export async function pruneAttachments(
  { db }: Transaction,
  caughtUp: boolean,
): Promise<string[]> {
  const orphaned = and(
    sql`text_id not in (select id from texts where media_kind is not null)`,
    caughtUp
      ? undefined
      : sql`text_id in (select row_id from sync_state where table_name = 'texts' and dirty)`,
  );
  // Even a deletion of nothing counts as a change, and a change starts another sweep.
  if ((await db.$count(attachments, orphaned)) > 0) {
    await db.delete(attachments).where(orphaned);
  }
  const kept = await db.select({ path: attachments.path }).from(attachments);
  return kept.map(({ path }) => path);
}
