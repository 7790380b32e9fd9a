/** The newest version of every row that a user's devices have sent. */
import type { TableName } from '@surayomi/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

export const syncRows = pgTable(
  'sync_rows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tableName: text().$type<TableName>().notNull(),
    rowId: uuid().notNull(),
    /** Finds changes. Time only settles conflicts. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** `updatedAt` in Unix milliseconds. */
    stamp: bigint({ mode: 'number' }).notNull(),
    /** The last future stamp sent for this row, by which its retry is known. */
    clampedFrom: bigint({ mode: 'number' }),
    /** JSON as text, since jsonb refuses NUL and half a surrogate pair. Null once deleted. */
    payload: text(),
  },
  table => [
    primaryKey({
      name: 'sync_rows_pkey',
      columns: [table.userId, table.tableName, table.rowId],
    }),
    // The condition always holds. It keeps look-ups by key from being planned on this index.
    index('sync_rows_by_sequence')
      .on(table.userId, table.sequence)
      .where(sql`sequence > 0`),
  ],
);
