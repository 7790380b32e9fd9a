/** The timings of a text's phrases. */
import { sql } from 'drizzle-orm';

import type { Cue } from '../../lib/training/sequence';
import type { Db } from '../orm';

export async function readCues(db: Db, textId: string): Promise<Cue[]> {
  const rows = await db.values<[number, number, number]>(sql`
    select phrase_index, start_ms, end_ms from phrases
    where text_id = ${textId} and end_ms > start_ms order by phrase_index`);
  return rows.map(([index, startMs, endMs]) => ({ index, startMs, endMs }));
}
