/** Who is signed in, by the stored session alone, so that the app opens offline. */
import type { User } from '@surayomi/contract';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import { signOut } from '../services/account/account';
import {
  noteDeletedAccount,
  wipeDeletedAccounts,
} from '../services/account/deletedAccounts';
import { useServices } from './services';

export interface SessionState {
  loaded: boolean;
  user: User | null;
}

type Ending = 'expired' | 'deleted' | null;

interface SessionControls extends SessionState {
  /** Once nobody is signed in: why, unless the learner signed out. */
  ending: Ending;
  /** The address that was last signed in, if any since launch. */
  lastEmail: string;
  signOut(): Promise<void>;
}

const SessionContext = createContext<SessionControls | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const { sessions, device } = services;
  const [loaded, setLoaded] = useState(false);
  const [ending, setEnding] = useState<Ending>(null);
  const user = useSyncExternalStore(
    sessions.subscribe,
    () => sessions.current()?.user ?? null,
  );
  const [lastEmail, setLastEmail] = useState('');
  const email = user ? (user.email ?? '') : lastEmail;
  if (email !== lastEmail) {
    setLastEmail(email);
  }

  useEffect(() => {
    wipeDeletedAccounts(device)
      .finally(sessions.load)
      .finally(() => setLoaded(true));
    return sessions.onAccountDeleted(userId => {
      noteDeletedAccount(device, userId);
      setEnding('deleted');
    });
  }, [sessions, device]);

  const signedIn = user !== null;
  useEffect(() => {
    if (signedIn) {
      // Expiry is the one ending that nothing announces.
      setEnding('expired');
    }
  }, [signedIn]);

  const controls = useMemo<SessionControls>(
    () => ({
      loaded,
      user,
      ending,
      lastEmail,
      signOut() {
        setEnding(null);
        return signOut(services);
      },
    }),
    [loaded, user, ending, lastEmail, services],
  );
  return <SessionContext value={controls}>{children}</SessionContext>;
}

export function useSession(): SessionControls {
  return useRequiredContext(SessionContext);
}
