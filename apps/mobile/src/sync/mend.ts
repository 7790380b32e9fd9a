/**
 * Rows win and lose one by one, which can leave a text without its author or
 * its phrases, or one author twice. This puts the library together again.
 */
import type { TableName } from '@surayomi/contract';
import { sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/orm';
import { texts } from '../db/schema/library';
import { dropSettledRemains, readRemains } from '../db/synced/remains';
import { markMended } from '../db/synced/syncQueue';
import type { Change } from '../db/synced/syncedTable';
import { syncedTables } from '../db/synced/syncedTables';

const titled = sql`select id from texts`;
const withPhrases = sql`select text_id from text_stats`;

/** Call it only when every page has been pulled, or it would mend what is merely still to come. */
export async function mendLibrary(db: Db): Promise<void> {
  await revive(db, 'texts', sql`${withPhrases} except ${titled}`);
  await revive(db, 'phrases', sql`${titled} except ${withPhrases}`);
  await revive(
    db,
    'authors',
    sql`select author_id from texts except select id from authors`,
  );
  await mergeNamesakes(db);
  await dropSettledRemains(db);
}

async function mend<T extends TableName>(
  db: Db,
  table: T,
  changes: Change<T>[],
): Promise<void> {
  if (changes.length > 0) {
    await syncedTables[table].write(db, changes);
    await markMended(
      db,
      table,
      changes.map(change => change.rowId),
    );
  }
}

async function revive(
  db: Db,
  table: TableName,
  missingIds: SQL,
): Promise<void> {
  const needed = await readRemains(db, table, sql`row_id in (${missingIds})`);
  await mend(db, table, needed);
}

/** The lowest id stays, so that every device picks the same one. */
async function mergeNamesakes(db: Db): Promise<void> {
  const keptIds = new Map(
    await db.values<[string, string]>(sql`
      select * from (select id, min(id) over (partition by name) as kept_id from authors)
      where id != kept_id`),
  );
  if (keptIds.size === 0) {
    return;
  }
  const spareIds = [...keptIds.keys()];
  const theirTexts = await db
    .select()
    .from(texts)
    .where(isAnyOf(texts.authorId, spareIds));
  await mend(
    db,
    'texts',
    theirTexts.map(({ id, authorId, ...text }) => ({
      rowId: id,
      payload: { ...text, authorId: keptIds.get(authorId ?? '') ?? null },
    })),
  );
  await mend(
    db,
    'authors',
    spareIds.map(rowId => ({ rowId, payload: null })),
  );
}
