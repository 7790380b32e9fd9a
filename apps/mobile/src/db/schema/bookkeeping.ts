/** The sync queue, and the few facts that the database keeps about itself. */
import type { TableName } from '@surayomi/contract';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** A row for every synced row, deleted ones included. */
export const syncState = sqliteTable(
  'sync_state',
  {
    table: text('table_name').$type<TableName>().notNull(),
    rowId: text('row_id').notNull(),
    dirty: integer('dirty', { mode: 'boolean' }).notNull(),
    /** Milliseconds since the epoch, by the server's clock as far as we know it. */
    updatedAt: integer('updated_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.table, table.rowId] }),
    index('sync_state_dirty').on(table.dirty),
  ],
);

export const meta = sqliteTable('meta', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
