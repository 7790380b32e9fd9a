/** Holds the signed-in session in memory and mirrors it to the key store. */
import {
  session as sessionSchema,
  type Session,
  type User,
} from '@surayomi/contract';

import type { KeyStore } from '../device/storage';
import { parseJson } from './parseJson';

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

function listen<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createSessionStore(keyStore: KeyStore): SessionStore {
  const changeListeners = new Set<() => void>();
  const deletionListeners = new Set<(userId: string) => void>();
  let session: Session | null = null;
  let lastWrite = Promise.resolve();

  function publish(next: Session | null): void {
    session = next;
    changeListeners.forEach(listener => listener());
  }

  function replace(next: Session | null): Promise<void> {
    const write = (): Promise<void> =>
      next ? keyStore.write(JSON.stringify(next)) : keyStore.clear();
    // In turn, or a slow write could land after the sign-out that followed it.
    const written = lastWrite.then(write, write);
    lastWrite = written;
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
    subscribe: listener => listen(changeListeners, listener),
    async reportAccountDeleted(userId) {
      deletionListeners.forEach(listener => listener(userId));
      if (session?.user.id === userId) {
        await replace(null);
      }
    },
    onAccountDeleted: listener => listen(deletionListeners, listener),
  };
}
