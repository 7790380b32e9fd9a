/** Conversations with the AI. */
import type { ChatCorrection, Payload } from '@surayomi/contract';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const chatThreads = sqliteTable('chat_threads', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  createdAt: text('created_at').notNull(),
});

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text('id').primaryKey(),
    threadId: text('thread_id').notNull(),
    role: text('role').$type<Payload<'chatMessages'>['role']>().notNull(),
    content: text('content').notNull(),
    corrections: text('corrections', { mode: 'json' }).$type<
      ChatCorrection[]
    >(),
    createdAt: text('created_at').notNull(),
  },
  table => [index('chat_messages_thread').on(table.threadId, table.createdAt)],
);
