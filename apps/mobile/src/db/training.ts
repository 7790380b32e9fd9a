/** A text's timings, and how it was last trained. */
import { sql } from 'drizzle-orm';

import type { Cue } from '../lib/training/sequence';
import type { TrainingSettings } from '../lib/training/settings';
import type { Db } from './orm';
import { syncedTables } from './synced/syncedTables';

export async function readCues(db: Db, textId: string): Promise<Cue[]> {
  const rows = await db.values<[number, number, number]>(sql`
    select phrase_index, start_ms, end_ms from phrases
    where text_id = ${textId} and end_ms > start_ms order by phrase_index`);
  return rows.map(([index, startMs, endMs]) => ({ index, startMs, endMs }));
}

export async function readTrainingSettings(
  db: Db,
  textId: string,
): Promise<TrainingSettings | null> {
  const found = await syncedTables.trainingSettings.read(db, [textId]);
  return found.get(textId) ?? null;
}
