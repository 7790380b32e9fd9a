/** Which file each text plays on this device. It never syncs: other devices learn only the text's `mediaKind`. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const attachments = sqliteTable('attachments', {
  textId: text('text_id').primaryKey(),
  path: text('media_path').notNull(),
  kind: text('kind', { enum: ['audio', 'video'] }).notNull(),
  /** What the file was called when it was picked. */
  name: text('name').notNull(),
  size: integer('size').notNull(),
});
