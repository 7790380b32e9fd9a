/** The facts that the database keeps about itself. */
import { sql, type SQL } from 'drizzle-orm';

import type { Db } from './orm';
import { meta } from './schema/bookkeeping';

type MetaName =
  /** The analyser that the stored tokens came from. */
  | 'analyserVersion'
  /** The server's clock minus ours, in milliseconds. */
  | 'clockOffset'
  | 'syncCursor'
  | 'syncedAt';

export function metaValue(name: MetaName): SQL<string | null> {
  return sql`(select meta.value from meta where name = ${name})`;
}

export async function readMeta(db: Db, name: MetaName): Promise<string | null> {
  const [value] = await db.get<[string | null]>(sql`select ${metaValue(name)}`);
  return value;
}

export async function writeMeta(
  db: Db,
  name: MetaName,
  value: string,
): Promise<void> {
  await db
    .insert(meta)
    .values({ name, value })
    .onConflictDoUpdate({ target: meta.name, set: { value } });
}
