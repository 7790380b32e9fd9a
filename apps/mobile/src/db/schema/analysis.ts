/** What this device works out from the phrases. None of it syncs. */
import type { TokenKind } from '@surayomi/japanese';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** Punctuation without a reading is not stored: it is whatever lies between tokens. */
export const tokens = sqliteTable(
  'tokens',
  {
    phraseKey: integer('phrase_key').notNull(),
    offset: integer('char_offset').notNull(),
    length: integer('length').notNull(),
    reading: text('reading').notNull(),
    wordKey: integer('word_key').notNull(),
    kind: text('kind').$type<TokenKind>().notNull(),
    counted: integer('counted', { mode: 'boolean' }).notNull(),
    /** Form names, joined by commas. */
    forms: text('forms').notNull(),
  },
  table => [
    index('tokens_phrase').on(table.phraseKey),
    index('tokens_word').on(table.wordKey, table.phraseKey),
  ],
);

/** How often each counted word stands in each text. */
export const textWords = sqliteTable(
  'text_words',
  {
    textId: text('text_id').notNull(),
    wordKey: integer('word_key').notNull(),
    count: integer('count').notNull(),
  },
  table => [
    primaryKey({ columns: [table.textId, table.wordKey] }),
    index('text_words_word').on(table.wordKey),
  ],
);

export const textKanji = sqliteTable(
  'text_kanji',
  {
    textId: text('text_id').notNull(),
    char: text('char').notNull(),
    count: integer('count').notNull(),
  },
  table => [
    primaryKey({ columns: [table.textId, table.char] }),
    index('text_kanji_char').on(table.char),
  ],
);

/** A row for each text whose phrases are here. Word counts are of tokens, except `uniqueWords`. */
export const textStats = sqliteTable('text_stats', {
  textId: text('text_id').primaryKey(),
  phraseCount: integer('phrase_count').notNull().default(0),
  /** Phrases waiting for the analyser. */
  staleCount: integer('stale_count').notNull().default(0),
  wordCount: integer('word_count').notNull().default(0),
  knownCount: integer('known_count').notNull().default(0),
  learningCount: integer('learning_count').notNull().default(0),
  uniqueWords: integer('unique_words').notNull().default(0),
  uniqueKanji: integer('unique_kanji').notNull().default(0),
});
