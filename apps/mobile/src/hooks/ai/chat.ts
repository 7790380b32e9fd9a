/** The conversations of AI Chat. */
import { useMutation } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import {
  listThreads,
  readConversation,
  renameThread,
  type ChatMessage,
  type Conversation,
  type ThreadSummary,
} from '../../db/ai/chat';
import {
  deleteConversation,
  outboxOf,
  startingThreadId,
} from '../../services/ai/conversations';
import type { Outbox, OutboxState } from '../../services/ai/outbox';
import { useLearner } from '../../store/learner';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export type { ChatMessage, Outbox, OutboxState, ThreadSummary };

export function useThreads(): Query<ThreadSummary[]> {
  return useLocalQuery(['chat', 'threads'], listThreads);
}

export interface OpenConversation extends OutboxState {
  saved: Query<Conversation>;
  outbox: Outbox;
}

/** Opens `threadId`, or starts a conversation, perhaps about a sentence. */
export function useConversation(
  threadId?: string,
  sentence?: string,
): OpenConversation {
  const learner = useLearner();
  const [id] = useState(() => threadId ?? startingThreadId(learner, sentence));
  const outbox = outboxOf(learner, id);
  const state = useSyncExternalStore(outbox.subscribe, outbox.state);
  const saved = useLocalQuery(['chat', 'threads', id], db =>
    readConversation(db, id),
  );

  // An answered message stays in view until it has been read back.
  const [waiting, setWaiting] = useState(state.waiting);
  if (!saved.isFetching && waiting !== state.waiting) {
    setWaiting(state.waiting);
  }
  return { ...state, waiting, saved, outbox };
}

export function useRenameThread(threadId: string): Mutation<string> {
  return useLocalMutation((tx, title) => renameThread(tx, threadId, title));
}

export function useDeleteThread(threadId: string): Mutation {
  const learner = useLearner();
  return useMutation({
    mutationFn: () => deleteConversation(learner, threadId),
  });
}
