/** How many cards are known, being learned and due. The figures follow the clock. */
import {
  countCards,
  isDueBy,
  readTally,
  type Tally,
} from '../../db/study/cards';
import type { ReviewScope } from '../../lib/review/scope';
import { useLocalQuery, type Query } from '../local';
import { useToday } from '../today';

export type { Tally };

export function useTally(scope: ReviewScope): Query<Tally> {
  const today = useToday();
  return useLocalQuery(
    ['tallies', scope, today],
    db => readTally(db, scope, today),
    { keepPrevious: true },
  );
}

export function useWordsKnownAndDue(): Query<Pick<Tally, 'known' | 'due'>> {
  const today = useToday();
  return useLocalQuery(
    ['tallies', 'knownAndDue', today],
    async db => ({
      known: await countCards(db, { deck: 'words', status: 'known' }),
      due: await countCards(db, { deck: 'words' }, isDueBy(today)),
    }),
    { keepPrevious: true },
  );
}
