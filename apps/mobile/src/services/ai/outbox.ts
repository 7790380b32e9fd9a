/**
 * What the learner has written in one conversation that has no reply yet. Messages go out one
 * at a time, and each stays part of the stored draft until its reply is saved.
 */
import { createListeners } from '../../lib/async/listeners';
import { aiFailureOf, type AiFailure } from './failure';

export interface OutboxState {
  /** Sent, oldest first. */
  waiting: readonly string[];
  failure: AiFailure | null;
  hasDraft: boolean;
  /** Rises whenever the outbox itself changes the draft. */
  edition: number;
}

export interface Outbox {
  state(): OutboxState;
  subscribe(onChange: () => void): () => void;
  draft(): string;
  setDraft(text: string): void;
  /** A message that fails returns to the draft, with any that waited behind it. */
  send(message: string): void;
  /** Forgets the draft, and drops the reply that is on its way. */
  discard(): void;
}

interface Options {
  storedDraft: string;
  storeDraft(text: string): void;
  deliver(message: string, signal: AbortSignal): Promise<void>;
}

export function createOutbox({
  storedDraft,
  storeDraft,
  deliver,
}: Options): Outbox {
  const listeners = createListeners();
  let draft = storedDraft;
  let state: OutboxState = {
    waiting: [],
    failure: null,
    hasDraft: draft !== '',
    edition: 0,
  };
  let sending: AbortController | undefined;

  function unanswered(): string {
    return [...state.waiting, draft].filter(text => text !== '').join('\n');
  }

  function update(changes: Partial<OutboxState>): void {
    state = { ...state, ...changes, hasDraft: draft !== '' };
    listeners.notify();
  }

  function startOver(text: string, failure: AiFailure | null): void {
    draft = text;
    update({ waiting: [], failure, edition: state.edition + 1 });
  }

  async function deliverWaiting(signal: AbortSignal): Promise<void> {
    try {
      while (state.waiting.length > 0) {
        await deliver(state.waiting[0], signal);
        if (signal.aborted) {
          return;
        }
        update({ waiting: state.waiting.slice(1) });
        storeDraft(unanswered());
      }
    } catch (error) {
      if (!signal.aborted) {
        startOver(unanswered(), aiFailureOf(error));
      }
    }
  }

  return {
    state: () => state,
    subscribe: listeners.subscribe,
    draft: () => draft,
    setDraft(text) {
      draft = text;
      storeDraft(unanswered());
      if (state.hasDraft !== (text !== '')) {
        update({ failure: null });
      }
    },
    send(message) {
      update({ waiting: [...state.waiting, message], failure: null });
      storeDraft(unanswered());
      if (state.waiting.length === 1) {
        sending = new AbortController();
        deliverWaiting(sending.signal);
      }
    },
    discard() {
      sending?.abort();
      startOver('', null);
      storeDraft('');
    },
  };
}
