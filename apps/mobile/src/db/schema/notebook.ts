/** Notes, their folders, and bookmarks. */
import type { Payload } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const folders = sqliteTable('folders', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
});

export const notes = sqliteTable('notes', {
  id: text('id').primaryKey(),
  folder: text('folder'),
  title: text('title').notNull(),
  textId: text('text_id'),
  bodyHtml: text('body_html').notNull(),
});

export const bookmarks = sqliteTable('bookmarks', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<Payload<'bookmarks'>['kind']>().notNull(),
  targetId: text('target_id').notNull(),
  snippet: text('snippet').notNull(),
  word: text('word', { mode: 'json' }).$type<Word>(),
  textId: text('text_id'),
  phraseId: text('phrase_id'),
  createdAt: text('created_at').notNull(),
});
