/** Conversations with the AI, and their messages. */
import type { ChatReply } from '@surayomi/contract';
import { and, desc, eq, max, sql, type SQL } from 'drizzle-orm';

import { threadTitle } from '../../lib/ai/threadTitle';
import type { Db } from '../orm';
import { syncState } from '../schema/bookkeeping';
import { chatMessages, chatThreads } from '../schema/chat';
import type { Transaction } from '../transaction';

export type ChatThread = typeof chatThreads.$inferSelect;
export type ChatMessage = typeof chatMessages.$inferSelect;

export interface ThreadSummary extends Pick<ChatThread, 'id' | 'title'> {
  lastMessage: string | null;
  activeAt: string;
}

export interface Conversation {
  /** Null until the first reply. */
  thread: ChatThread | null;
  messages: ChatMessage[];
}

export interface Exchange extends ChatReply {
  threadId: string;
  message: string;
  messageId: string;
  replyId: string;
}

function ofLastMessage(column: 'content' | 'created_at'): SQL<string | null> {
  return sql`(select ${sql.raw(column)} from chat_messages
    where thread_id = chat_threads.id order by created_at desc limit 1)`;
}

/** The most recently used first. */
export function listThreads(db: Db): Promise<ThreadSummary[]> {
  const activeAt = sql<string>`coalesce(${ofLastMessage('created_at')}, chat_threads.created_at)`;
  return db
    .select({
      id: chatThreads.id,
      title: chatThreads.title,
      lastMessage: sql<
        string | null
      >`substr(${ofLastMessage('content')}, 1, 100)`,
      activeAt,
    })
    .from(chatThreads)
    .orderBy(desc(activeAt));
}

async function readThread(db: Db, id: string): Promise<ChatThread | null> {
  const rows = await db
    .select()
    .from(chatThreads)
    .where(eq(chatThreads.id, id));
  return rows[0] ?? null;
}

export async function readConversation(
  db: Db,
  threadId: string,
): Promise<Conversation> {
  const thread = await readThread(db, threadId);
  const messages = await db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId))
    .orderBy(chatMessages.createdAt);
  return { thread, messages };
}

export async function hasUnsentMessages(
  db: Db,
  threadId: string,
): Promise<boolean> {
  const unsent = await db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .innerJoin(
      syncState,
      and(
        eq(syncState.table, 'chatMessages'),
        eq(syncState.rowId, chatMessages.id),
      ),
    )
    .where(and(eq(chatMessages.threadId, threadId), eq(syncState.dirty, true)))
    .limit(1);
  return unsent.length > 0;
}

/** After the last message, even if that came from a device whose clock runs ahead. */
async function nextMoment(tx: Transaction, threadId: string): Promise<number> {
  const [{ last }] = await tx.db
    .select({ last: max(chatMessages.createdAt) })
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId));
  return Math.max(tx.now.getTime(), last ? Date.parse(last) + 1 : 0);
}

/** A message is only ever stored with its reply, and a thread with its first exchange. */
export async function saveExchange(
  tx: Transaction,
  { threadId, message, messageId, reply, replyId, corrections }: Exchange,
): Promise<void> {
  const moment = await nextMoment(tx, threadId);
  const createdAt = new Date(moment).toISOString();
  const repliedAt = new Date(moment + 1).toISOString();
  if (!(await readThread(tx.db, threadId))) {
    await tx.save('chatThreads', [
      { rowId: threadId, payload: { title: threadTitle(message), createdAt } },
    ]);
  }
  await tx.save('chatMessages', [
    {
      rowId: messageId,
      payload: {
        threadId,
        role: 'user',
        content: message,
        corrections,
        createdAt,
      },
    },
    {
      rowId: replyId,
      payload: {
        threadId,
        role: 'assistant',
        content: reply,
        corrections: null,
        createdAt: repliedAt,
      },
    },
  ]);
}

export async function renameThread(
  tx: Transaction,
  threadId: string,
  title: string,
): Promise<void> {
  const thread = await readThread(tx.db, threadId);
  if (thread) {
    const payload = { title, createdAt: thread.createdAt };
    await tx.save('chatThreads', [{ rowId: threadId, payload }]);
  }
}

export async function deleteThread(
  tx: Transaction,
  threadId: string,
): Promise<void> {
  const { messages } = await readConversation(tx.db, threadId);
  await tx.remove(
    'chatMessages',
    messages.map(message => message.id),
  );
  await tx.remove('chatThreads', [threadId]);
}
