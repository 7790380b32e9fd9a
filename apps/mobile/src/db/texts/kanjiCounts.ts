/** Keeps the kanji counts of a text and of the library in step with its phrases. */
import { kanjiIn } from '@surayomi/japanese';
import { sql } from 'drizzle-orm';

import { forEachYielding } from '../../lib/async/yielding';
import { jsonValues } from '../bulk';
import type { Db } from '../orm';

export async function shiftKanjiCounts(
  db: Db,
  textId: string,
  removed: readonly string[],
  added: readonly string[],
): Promise<void> {
  const amounts = new Map<string, number>();
  const tally =
    (sign: number) =>
    (content: string): void =>
      kanjiIn(content).forEach(char =>
        amounts.set(char, (amounts.get(char) ?? 0) + sign),
      );
  await forEachYielding(removed, tally(-1));
  await forEachYielding(added, tally(1));

  const changed = [...amounts].filter(([, amount]) => amount !== 0);
  if (changed.length === 0) {
    return;
  }
  const shift = jsonValues(changed);
  await db.run(sql`
    insert into text_kanji (text_id, char, count) select ${textId}, value ->> 0, value ->> 1 from ${shift} where true
    on conflict do update set count = count + excluded.count`);
  await db.run(
    sql`delete from text_kanji where text_id = ${textId} and count = 0`,
  );
  await db.run(sql`
    insert into kanji (char, seen_count) select value ->> 0, value ->> 1 from ${shift} where true
    on conflict do update set seen_count = seen_count + excluded.seen_count`);
  await db.run(sql`
    update text_stats set unique_kanji = (select count(*) from text_kanji where text_id = ${textId})
    where text_id = ${textId}`);
}
