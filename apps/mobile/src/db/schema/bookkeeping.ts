/** The sync queue, and the few facts that the database keeps about itself. */
import type { TableName } from '@surayomi/contract';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** Before every stamp. Zero is not, since a wrong clock can stamp a row before 1970. */
const NOTHING_SEEN = Date.parse('0000-01-01T00:00:00Z');

/**
 * A row for every synced row, deleted ones included. Stamps are milliseconds
 * since the epoch, by the server's clock as far as we know it.
 */
export const syncState = sqliteTable(
  'sync_state',
  {
    table: text('table_name').$type<TableName>().notNull(),
    rowId: text('row_id').notNull(),
    dirty: integer('dirty', { mode: 'boolean' }).notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** The stamp of the newest version that the server has shown us. */
    seenStamp: integer('seen_stamp').notNull().default(NOTHING_SEEN),
    /** The stamp of the version last sent, whether or not a reply came. */
    sentStamp: integer('sent_stamp'),
    /** The fingerprint of that version, if it is a note or a text's phrases. */
    sentPrint: integer('sent_print'),
    /** Why the server last refused it. */
    refusal: text('refusal'),
  },
  table => [
    primaryKey({ columns: [table.table, table.rowId] }),
    index('sync_state_dirty').on(table.dirty, table.rowId),
  ],
);

/** What a deleted row held, kept until sync has made sure that no other device's edit needs it. */
export const remains = sqliteTable(
  'remains',
  {
    table: text('table_name').$type<TableName>().notNull(),
    rowId: text('row_id').notNull(),
    payloadJson: text('payload_json').notNull(),
  },
  table => [primaryKey({ columns: [table.table, table.rowId] })],
);

export const meta = sqliteTable('meta', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
