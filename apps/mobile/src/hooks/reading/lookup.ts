/** Looking a word up: what the dictionary says of it, and what the learner has made of it. */
import { kanjiIn, type Token, type Word } from '@surayomi/japanese';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type {
  DictEntry,
  Dictionary,
  KanjiEntry,
} from '../../db/dictionary/dictionary';
import { readStanding, type Standing } from '../../db/words/vocab';
import { vocabId } from '../../lib/ids';
import { wordOf } from '../../lib/reading/shownToken';
import { useServices } from '../../store/services';
import { usePrefetch, type Query, type Read } from '../local';
import { bookmarkOf } from '../notebook/bookmarks';

export type { DictEntry, KanjiEntry };

export interface WordLookup {
  /** Null for a word that the dictionary lacks. */
  entry: DictEntry | null;
  kanji: KanjiEntry[];
}

/** `surface` is how a text spells the word, whose kanji may not be the headword's. */
function wordLookup(
  dictionary: Dictionary,
  word: Word,
  surface: string,
): UseQueryOptions<WordLookup> {
  return {
    queryKey: ['dictionary', word.lemma, word.reading, surface],
    async queryFn() {
      const [[entry], kanji] = await Promise.all([
        dictionary.entries([word]),
        dictionary.kanji([...new Set(kanjiIn(surface + word.lemma))]),
      ]);
      const spellings = surface + (entry?.headword ?? word.lemma);
      return {
        entry: entry ?? null,
        kanji: kanji
          .filter(found => found !== undefined)
          .filter(({ char }) => spellings.includes(char)),
      };
    },
  };
}

/** It never waits for the learner's database, which may be busy with a novel. */
export function useWordLookup(word: Word, surface = ''): Query<WordLookup> {
  return useQuery(wordLookup(useServices().dictionary, word, surface));
}

export function standingOf(
  word: Word,
  textId = '',
): [QueryKey, Read<Standing>] {
  return [
    ['words', word.lemma, word.reading, 'standing', textId],
    db => readStanding(db, word, textId),
  ];
}

/** Readies all that the Dictionary sheet shows of a token, and settles once its entry is in. */
export function usePrefetchLookup(): (
  token: Token,
  textId?: string,
) => Promise<void> {
  const { dictionary } = useServices();
  const client = useQueryClient();
  const prefetch = usePrefetch();
  return (token, textId) => {
    const word = wordOf(token);
    const entry = client.prefetchQuery(
      wordLookup(dictionary, word, token.surface),
    );
    prefetch(...standingOf(word, textId));
    prefetch(...bookmarkOf({ kind: 'word', targetId: vocabId(word) }));
    return entry;
  };
}
