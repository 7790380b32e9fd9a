/** One word: its dictionary entry and its status. */
import type { Status } from '@surayomi/contract';
import { kanjiIn, type Token, type Word } from '@surayomi/japanese';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import type { DictEntry, KanjiEntry } from '../../db/dictionary/dictionary';
import {
  readStatuses,
  setWordStatus,
  type MetWord,
  type VocabUndo,
} from '../../db/words/vocab';
import { wordOf, type ShownToken } from '../../lib/reading/shownToken';
import { useLearner } from '../../store/learner';
import {
  localQuery,
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
  type Read,
} from '../local';

export type { DictEntry, KanjiEntry, MetWord };

export interface WordLookup {
  /** Null for a word that the dictionary lacks. */
  entry: DictEntry | null;
  kanji: KanjiEntry[];
  status: Status;
}

/** `surface` is how a text spells the word, whose kanji may not be the headword's. */
function wordLookup(word: Word, surface: string): [QueryKey, Read<WordLookup>] {
  return [
    ['words', word.lemma, word.reading, 'lookup', surface],
    async (db, { dictionary }) => {
      const [[entry], kanji, [status]] = await Promise.all([
        dictionary.entries([word]),
        dictionary.kanji([...new Set(kanjiIn(surface + word.lemma))]),
        readStatuses(db, [word]),
      ]);
      const spellings = surface + (entry?.headword ?? word.lemma);
      return {
        entry: entry ?? null,
        kanji: kanji
          .filter(found => found !== undefined)
          .filter(({ char }) => spellings.includes(char)),
        status,
      };
    },
  ];
}

export function useWordLookup(word: Word, surface = ''): Query<WordLookup> {
  return useLocalQuery(...wordLookup(word, surface));
}

/** Readies `useWordLookup` for a token. It never fails: whoever shows the word reports that. */
export function usePrefetchLookup(): (token: Token) => Promise<void> {
  const learner = useLearner();
  const client = useQueryClient();
  return token =>
    client.prefetchQuery(
      localQuery(learner, ...wordLookup(wordOf(token), token.surface)),
    );
}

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
