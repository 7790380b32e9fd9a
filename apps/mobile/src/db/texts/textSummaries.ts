/** A text with its author, counts and reading progress. */
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { comprehension } from '../../lib/reading/comprehension';
import type { Db } from '../orm';
import { textStats } from '../schema/analysis';
import {
  authors,
  finishes,
  phrases,
  positions,
  texts,
} from '../schema/library';

type TextRow = typeof texts.$inferSelect;
type TextStats = Omit<typeof textStats.$inferSelect, 'textId'>;

export interface TextSummary extends TextRow, TextStats {
  authorName: string | null;
  comprehension: number | null;
  /** The index of the phrase where the learner stopped. */
  positionIndex: number | null;
  readAt: string | null;
  finishedAt: string | null;
}

/** A text whose phrases have not arrived yet is left out. */
export async function readTextSummaries(
  db: Db,
  where?: SQL,
): Promise<TextSummary[]> {
  const rows = await db
    .select({
      ...getTableColumns(texts),
      ...getTableColumns(textStats),
      authorName: authors.name,
      positionIndex: phrases.index,
      readAt: positions.readAt,
      finishedAt: finishes.finishedAt,
    })
    .from(texts)
    .innerJoin(textStats, eq(textStats.textId, texts.id))
    .leftJoin(authors, eq(authors.id, texts.authorId))
    .leftJoin(finishes, eq(finishes.id, texts.id))
    .leftJoin(positions, eq(positions.id, texts.id))
    .leftJoin(
      phrases,
      and(eq(phrases.id, positions.phraseId), eq(phrases.textId, texts.id)),
    )
    .where(where);
  return rows.map(row => ({
    ...row,
    comprehension: comprehension(row.knownCount, row.wordCount),
  }));
}

export async function readTextSummary(
  db: Db,
  textId: string,
): Promise<TextSummary | null> {
  const [summary] = await readTextSummaries(db, eq(texts.id, textId));
  return summary ?? null;
}
