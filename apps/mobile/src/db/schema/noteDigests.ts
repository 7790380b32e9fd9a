/** What lists and search need of each note, so that neither reads its HTML. It does not sync. */
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const noteDigests = sqliteTable('note_digests', {
  id: text('id').primaryKey(),
  /** The body's first lines, as plain text. */
  opening: text('opening').notNull(),
  /** The title and body, spelled as a search spells its words. */
  searchKey: text('search_key').notNull(),
});
