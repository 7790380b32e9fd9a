/** The registry of authors. Names are unique, and an author that a text uses stays. */
import { count, eq, sql } from 'drizzle-orm';

import { nameKey } from '../../lib/text/matching';
import type { Db } from '../orm';
import { authors, texts } from '../schema/library';
import type { Transaction } from '../transaction';

export type Author = typeof authors.$inferSelect;

export interface ListedAuthor extends Author {
  textCount: number;
}

export async function readAuthors(db: Db): Promise<ListedAuthor[]> {
  const uses = await db
    .select({ authorId: texts.authorId, textCount: count() })
    .from(texts)
    .groupBy(texts.authorId);
  const counts = new Map(uses.map(use => [use.authorId, use.textCount]));
  const rows = await db
    .select()
    .from(authors)
    .orderBy(sql`${authors.name} collate nocase`);
  return rows.map(row => ({ ...row, textCount: counts.get(row.id) ?? 0 }));
}

/** Two devices can each add a spelling of one name, so the exact one is preferred. */
async function findAuthor(db: Db, name: string): Promise<Author | undefined> {
  const all = await db.select().from(authors);
  const key = nameKey(name);
  return (
    all.find(author => author.name === name) ??
    all.find(author => nameKey(author.name) === key)
  );
}

/** Adds or renames the author `id`, unless another has the name. Gives the id of whoever has it now. */
export async function claimAuthorName(
  tx: Transaction,
  {
    id,
    name,
    createdAt = tx.now.toISOString(),
  }: Partial<Author> & Pick<Author, 'id' | 'name'>,
): Promise<string> {
  const holderId = (await findAuthor(tx.db, name))?.id ?? id;
  if (holderId === id) {
    await tx.save('authors', [{ rowId: id, payload: { name, createdAt } }]);
  }
  return holderId;
}

/** Gives the number of texts that use the author, who is deleted only if that is 0. */
export async function deleteUnusedAuthor(
  tx: Transaction,
  authorId: string,
): Promise<number> {
  const [{ uses }] = await tx.db
    .select({ uses: count() })
    .from(texts)
    .where(eq(texts.authorId, authorId));
  if (uses === 0) {
    await tx.remove('authors', [authorId]);
  }
  return uses;
}
