/** The signed-in learner's data. */
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueue } from '../lib/async/queue';
import { useRequiredContext } from '../react/useRequiredContext';
import { refreshAccount } from '../services/account/account';
import { wipeDeletedAccounts } from '../services/account/deletedAccounts';
import { openLearner, type Learner } from '../services/learner';
import { refreshQueriesOf } from './queries';
import { useServices } from './services';

export const LearnerProvider = createContext<Learner | null>(null);

export function useLearner(): Learner {
  return useRequiredContext(LearnerProvider);
}

interface Opening {
  learner?: Learner;
  error?: unknown;
}

/** A database must have closed before it is opened again. */
const inTurn = createQueue();

/** Keeps the user's data open while the caller is mounted. */
export function useOpenLearner(
  userId: string,
): Opening & { retry: () => void } {
  const services = useServices();
  const client = useQueryClient();
  const [opening, setOpening] = useState<Opening>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let learner: Learner | undefined;
    inTurn(async () => {
      learner = await openLearner(services, userId);
      learner.database.onChange(tables => refreshQueriesOf(client, tables));
      setOpening({ learner });
      learner.analysis.keepUp();
      learner.media.keepUp();
      learner.sync.start();
      refreshAccount(learner);
    }).catch((error: unknown) => setOpening({ error }));
    // On leaving too, since the system may end the app before its next round.
    const appState = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        learner?.sync.nudge();
      }
    });

    return () => {
      appState.remove();
      client.removeQueries();
      inTurn(async () => learner?.close());
      inTurn(() => wipeDeletedAccounts(services.device));
    };
  }, [services, client, userId, attempt]);

  return { ...opening, retry: () => setAttempt(attempt + 1) };
}
