/** Marks a word from the Dictionary sheet. The sheet and the text behind it change at once, however busy the database is. */
import type { Status } from '@surayomi/contract';
import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

import {
  setWordStatus,
  type MetWord,
  type Standing,
} from '../../db/words/vocab';
import { recoloured, recounted, type Shift } from '../../lib/reading/marking';
import { useLearner } from '../../store/learner';
import { useLocalQuery } from '../local';
import { standingOf } from './lookup';
import {
  phrasePagesKey,
  textKey,
  type ShownPhrase,
  type TextSummary,
} from './reading';

/** `shown` is its status where it was tapped, which serves until the database has answered. */
export function useMarkWord(
  word: MetWord,
  shown: Status,
): [status: Status, mark: (status: Status) => void] {
  const { database } = useLearner();
  const client = useQueryClient();
  const textId = word.source?.textId ?? '';
  const [standingKey, readStanding] = standingOf(word, textId);
  const stored = useLocalQuery(standingKey, readStanding).data;

  function foresee<T>(queryKey: QueryKey, change: (data: T) => T): void {
    // A refresh that began earlier would bring the old status back.
    client.cancelQueries({
      queryKey,
      predicate: query => query.state.data !== undefined,
    });
    client.setQueriesData<T>({ queryKey }, data => data && change(data));
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ to }: Shift) =>
      database.write(tx => setWordStatus(tx, [word], to)),
    onMutate(shift) {
      foresee<Standing>(standingKey, was => ({ ...was, status: shift.to }));
      foresee<ShownPhrase[]>(phrasePagesKey(textId), page =>
        page.map(phrase => recoloured(phrase, word, shift.to)),
      );
      foresee<TextSummary>(textKey(textId), text => recounted(text, shift));
    },
    // Whether or not it was stored, the database has the last word.
    onSettled: () =>
      Promise.all(
        [standingKey, phrasePagesKey(textId), textKey(textId)].map(queryKey =>
          client.invalidateQueries({ queryKey }, { cancelRefetch: false }),
        ),
      ),
  });

  const status = isPending ? variables.to : (stored?.status ?? shown);
  const mark = useLatestCallback((to: Status) =>
    mutate({ from: status, to, count: stored?.count ?? 0 }),
  );
  return [status, mark];
}
