/** The last few times that many words were marked at once, kept so that each can be undone. It does not sync. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const markings = sqliteTable('markings', {
  key: integer('key').primaryKey({ autoIncrement: true }),
  kind: text('kind', {
    enum: ['levelCheck', 'wordList', 'restOfText'],
  }).notNull(),
  /** The name of the file or the title of the text, if there was one. */
  subject: text('subject'),
  status: text('status', { enum: ['learning', 'known'] }).notNull(),
  wordCount: integer('word_count').notNull(),
  markedAt: text('marked_at').notNull(),
  /** What each word's row held before. */
  undoJson: text('undo_json').notNull(),
});
