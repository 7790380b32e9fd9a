/** Texts and what belongs to them. There are no foreign keys: a synced row may arrive before the row it points to. */
import type { Payload, Phrase } from '@surayomi/contract';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

export const authors = sqliteTable('authors', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: text('created_at').notNull(),
});

export const texts = sqliteTable('texts', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  authorId: text('author_id'),
  sourceType: text('source_type')
    .$type<Payload<'texts'>['sourceType']>()
    .notNull(),
  mediaKind: text('media_kind').$type<Payload<'texts'>['mediaKind']>(),
  tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
  createdAt: text('created_at').notNull(),
});

export const phrases = sqliteTable(
  'phrases',
  {
    /** A short key for this device's tokens to point at. */
    key: integer('key').primaryKey({ autoIncrement: true }),
    id: text('id').notNull(),
    textId: text('text_id').notNull(),
    index: integer('phrase_index').notNull(),
    lead: text('lead').notNull(),
    content: text('content').notNull(),
    startMs: integer('start_ms'),
    endMs: integer('end_ms'),
    ruby: text('ruby', { mode: 'json' }).$type<Phrase['ruby']>().notNull(),
    /** How many times its tokens have been outdated since they were made; 0 when they are current. */
    staleness: integer('staleness').notNull().default(1),
  },
  table => [
    uniqueIndex('phrases_id').on(table.id, table.textId),
    index('phrases_order').on(table.textId, table.index),
    index('phrases_stale')
      .on(table.textId, table.index)
      .where(sql`staleness > 0`),
  ],
);

/** Where the learner stopped in the text `id`. */
export const positions = sqliteTable('positions', {
  id: text('id').primaryKey(),
  phraseId: text('phrase_id').notNull(),
  readAt: text('read_at').notNull(),
});

/** A row for each finished text `id`. */
export const finishes = sqliteTable('finishes', {
  id: text('id').primaryKey(),
  finishedAt: text('finished_at').notNull(),
});

export const wordChoices = sqliteTable('word_choices', {
  id: text('id').primaryKey(),
  textId: text('text_id').notNull(),
  phraseId: text('phrase_id'),
  offset: integer('char_offset'),
  surface: text('surface').notNull(),
  lemma: text('lemma').notNull(),
  reading: text('reading').notNull(),
});

/** How the text `id` was last trained. */
export const trainingSettings = sqliteTable('training_settings', {
  id: text('id').primaryKey(),
  start: integer('range_start').notNull(),
  end: integer('range_end').notNull(),
  repeat: integer('repeat').notNull(),
  pauseAfterPhrase: integer('pause_after_phrase', {
    mode: 'boolean',
  }).notNull(),
  loop: integer('loop', { mode: 'boolean' }).notNull(),
  speed: real('speed').notNull(),
  hideText: integer('hide_text', { mode: 'boolean' }).notNull(),
});
