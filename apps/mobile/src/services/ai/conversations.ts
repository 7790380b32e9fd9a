/** Connects each conversation's outbox to the server, the database and the device's settings. */
import {
  deleteThread,
  hasUnsentMessages,
  saveExchange,
} from '../../db/ai/chat';
import { derivedId } from '../../lib/ids';
import type { Learner } from '../learner';
import { requireConnection } from './failure';
import { createOutbox, type Outbox } from './outbox';

function nextThreadKey({ userId }: Learner): string {
  return `${userId}.chat.nextThread`;
}

/** A conversation has its id before it has a row, so that its draft can be found again. */
export function startingThreadId(learner: Learner, sentence?: string): string {
  if (sentence !== undefined) {
    return derivedId('chatThreads', sentence);
  }
  const { device } = learner;
  const id = device.settings.get(nextThreadKey(learner)) ?? device.randomId();
  device.settings.set(nextThreadKey(learner), id);
  return id;
}

async function deliver(
  learner: Learner,
  threadId: string,
  message: string,
  signal: AbortSignal,
): Promise<void> {
  const { api, database, device, sync } = learner;
  requireConnection(device.network);
  // The server reads the history from the rows that it holds.
  if (await database.read(db => hasUnsentMessages(db, threadId))) {
    await sync.now();
  }
  const answer = await api.chat({ threadId, message }, signal);
  const ids = { messageId: device.randomId(), replyId: device.randomId() };
  await database.write(tx =>
    saveExchange(tx, { threadId, message, ...answer, ...ids }),
  );
  if (device.settings.get(nextThreadKey(learner)) === threadId) {
    device.settings.remove(nextThreadKey(learner));
  }
}

function openOutbox(learner: Learner, threadId: string): Outbox {
  const { settings } = learner.device;
  const key = `${learner.userId}.chat.draft.${threadId}`;
  return createOutbox({
    storedDraft: settings.get(key) ?? '',
    storeDraft: text => (text ? settings.set(key, text) : settings.remove(key)),
    deliver: (message, signal) => deliver(learner, threadId, message, signal),
  });
}

/** They outlive their screens, so that a reply is kept even if the learner has gone back. */
const outboxes = new WeakMap<Learner, Map<string, Outbox>>();

export function outboxOf(learner: Learner, threadId: string): Outbox {
  const open = outboxes.get(learner) ?? new Map<string, Outbox>();
  const outbox = open.get(threadId) ?? openOutbox(learner, threadId);
  outboxes.set(learner, open.set(threadId, outbox));
  return outbox;
}

export function deleteConversation(
  learner: Learner,
  threadId: string,
): Promise<void> {
  outboxOf(learner, threadId).discard();
  return learner.database.write(tx => deleteThread(tx, threadId));
}
