/** Words, kanji and the record of study. */
import { statuses } from '@surayomi/contract';
import { desc, sql } from 'drizzle-orm';
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { newCard } from '../../lib/review/card';

const cardColumns = {
  status: text('status', { enum: statuses }).notNull().default(newCard.status),
  dueAt: text('due_at'),
  intervalDays: integer('interval_days')
    .notNull()
    .default(newCard.intervalDays),
  ease: real('ease').notNull().default(newCard.ease),
};

/**
 * Every word that a token or the learner has named. The vocabulary is those
 * with a `seenCount` above zero, and those learning or known.
 */
export const words = sqliteTable(
  'words',
  {
    key: integer('key').primaryKey(),
    lemma: text('lemma').notNull(),
    reading: text('reading').notNull(),
    /** Counted tokens across the library. */
    seenCount: integer('seen_count').notNull().default(0),
    /** Higher for a word that was first met, or acted on, later. */
    recency: integer('recency').notNull().default(0),
    /** The id of its synced row. Null until the learner acts on the word. */
    id: text('id'),
    ...cardColumns,
    firstTextId: text('first_text_id'),
    firstPhraseId: text('first_phrase_id'),
    knownAt: text('known_at'),
  },
  table => [
    uniqueIndex('words_name').on(table.lemma, table.reading),
    index('words_reading').on(table.reading),
    index('words_id').on(table.id),
    index('words_frequency').on(desc(table.seenCount)),
    index('words_status').on(table.status, desc(table.seenCount)),
    index('words_recency').on(table.recency),
    index('words_status_recency').on(table.status, table.recency),
    index('words_due')
      .on(table.status, table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

export const kanji = sqliteTable(
  'kanji',
  {
    char: text('char').primaryKey(),
    seenCount: integer('seen_count').notNull().default(0),
    /** The id of its synced row. Null until the learner acts on the kanji. */
    id: text('id'),
    ...cardColumns,
  },
  table => [index('kanji_id').on(table.id)],
);

export const achievements = sqliteTable('achievements', {
  id: text('id').primaryKey(),
  code: text('code').notNull(),
  textIds: text('text_ids', { mode: 'json' }).$type<string[]>().notNull(),
  unlockedAt: text('unlocked_at').notNull(),
});

export const studyDays = sqliteTable('study_days', {
  id: text('id').primaryKey(),
  day: text('day').notNull(),
  utcOffset: integer('utc_offset').notNull().default(0),
});
