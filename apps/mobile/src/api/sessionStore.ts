/** Holds the signed-in session in memory and mirrors it to the key store. */
import {
  session as sessionSchema,
  type Session,
  type User,
} from '@surayomi/contract';

import type { KeyStore } from '../device/storage';
import { createListeners } from '../lib/async/listeners';
import { createQueue } from '../lib/async/queue';
import { parseJson } from '../lib/text/parseJson';

export type { Session };

export interface SessionStore {
  load(): Promise<void>;
  current(): Session | null;
  save(session: Session): Promise<void>;
  /** Keeps the tokens. Does nothing unless `user` is the one signed in. */
  updateUser(user: User): Promise<void>;
  clear(): Promise<void>;
  subscribe(listener: () => void): () => void;
  /** Tells the listeners below, then ends that user's session. */
  reportAccountDeleted(userId: string): Promise<void>;
  /** Fires only on the server's word that the account is gone, never on expiry. */
  onAccountDeleted(listener: (userId: string) => void): () => void;
}

export function createSessionStore(keyStore: KeyStore): SessionStore {
  const changes = createListeners();
  const deletions = createListeners<string>();
  const inTurn = createQueue();
  let session: Session | null = null;

  function publish(next: Session | null): void {
    session = next;
    changes.notify();
  }

  function replace(next: Session | null): Promise<void> {
    // In turn, or a slow write could land after the sign-out that followed it.
    const written = inTurn(() =>
      next ? keyStore.write(JSON.stringify(next)) : keyStore.clear(),
    );
    publish(next);
    return written;
  }

  return {
    async load() {
      const stored = parseJson((await keyStore.read()) ?? '');
      publish(sessionSchema.safeParse(stored).data ?? null);
    },
    current: () => session,
    save: replace,
    async updateUser(user) {
      if (session?.user.id === user.id) {
        await replace({ ...session, user });
      }
    },
    clear: () => replace(null),
    subscribe: changes.subscribe,
    async reportAccountDeleted(userId) {
      deletions.notify(userId);
      if (session?.user.id === userId) {
        await replace(null);
      }
    },
    onAccountDeleted: deletions.subscribe,
  };
}
