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
import { useServices } from './services';

export interface SessionState {
  loaded: boolean;
  user: User | null;
}

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { sessions } = useServices();
  const [loaded, setLoaded] = useState(false);
  const user = useSyncExternalStore(
    sessions.subscribe,
    () => sessions.current()?.user ?? null,
  );

  useEffect(() => {
    sessions.load().finally(() => setLoaded(true));
  }, [sessions]);

  const state = useMemo(() => ({ loaded, user }), [loaded, user]);
  return <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  return useRequiredContext(SessionContext);
}
