/** The waiting rows that the server has refused. */
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '../orm';
import { syncState } from '../schema/bookkeeping';
import { texts } from '../schema/library';
import { notes } from '../schema/notebook';

export interface RefusedRow {
  rowId: string;
  /** Of the text or note that the row belongs to. */
  title: string | null;
  reason: string | null;
}

export function listRefusals(db: Db): Promise<RefusedRow[]> {
  return db
    .select({
      rowId: syncState.rowId,
      title: sql<string | null>`coalesce(${texts.title}, ${notes.title})`,
      reason: syncState.refusal,
    })
    .from(syncState)
    .leftJoin(texts, eq(texts.id, syncState.rowId))
    .leftJoin(notes, eq(notes.id, syncState.rowId))
    .where(and(eq(syncState.dirty, true), isNotNull(syncState.refusal)))
    .groupBy(syncState.rowId);
}
