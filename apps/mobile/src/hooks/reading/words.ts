/** Words and their statuses. */
import type { Status } from '@surayomi/contract';

import {
  readStatuses,
  setWordStatus,
  type MetWord,
  type VocabUndo,
} from '../../db/words/vocab';
import { wordOf, type ShownToken } from '../../lib/reading/shownToken';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export type { MetWord };

export function useSetWordStatus(): Mutation<
  { words: readonly MetWord[]; status: Status },
  VocabUndo
> {
  return useLocalMutation((tx, { words, status }) =>
    setWordStatus(tx, words, status),
  );
}

export function useUndoVocab(): Mutation<VocabUndo> {
  return useLocalMutation((tx, undo) => tx.save('vocab', undo));
}

/** Japanese from outside the library, analysed and given the learner's statuses. */
export function useShownTokens(content: string): Query<ShownToken[]> {
  return useLocalQuery(['tokens', content], async (db, { analyser }) => {
    const tokens = (await analyser()).analyse(content);
    const statuses = await readStatuses(db, tokens.map(wordOf));
    return tokens.map((token, at) => ({ ...token, status: statuses[at] }));
  });
}
