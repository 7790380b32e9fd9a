/** A text, its phrases and the learner's place in it. */
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueries, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readPhrases } from '../../db/texts/phrases';
import {
  findPhraseIndex,
  savePosition,
  setFinished,
} from '../../db/texts/reading';
import { readPhraseRange, type ShownPhrase } from '../../db/texts/shownPhrases';
import {
  readTextSummary,
  type TextSummary,
} from '../../db/texts/textSummaries';
import { wholeText } from '../../lib/reading/wholeText';
import { useLearner } from '../../store/learner';
import {
  localQuery,
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export type { ShownPhrase, TextSummary };

export const textKey = (textId: string): QueryKey => [
  'texts',
  textId,
  'summary',
];
export const phrasePagesKey = (textId: string): QueryKey => [
  'texts',
  textId,
  'phrases',
];

/** Null once the text has been deleted. */
export function useText(textId: string): Query<TextSummary | null> {
  return useLocalQuery(textKey(textId), db => readTextSummary(db, textId));
}

export function usePhraseIndex(
  textId: string,
  phraseId: string | undefined,
): Query<number | null> {
  return useLocalQuery(['texts', textId, 'indexOf', phraseId], async db =>
    phraseId === undefined ? null : findPhraseIndex(db, { textId, phraseId }),
  );
}

export const PHRASES_PER_PAGE = 30;

interface PhraseWindow {
  byIndex: ReadonlyMap<number, ShownPhrase>;
  complete: boolean;
}

function combinePages(pages: Query<ShownPhrase[]>[]): PhraseWindow {
  return {
    byIndex: new Map(
      pages
        .flatMap(page => page.data ?? [])
        .map(phrase => [phrase.index, phrase]),
    ),
    complete: pages.every(page => !page.isPending),
  };
}

/** A page of phrases with its neighbours, which is all of a text that is ever in memory. */
export function usePhraseWindow(textId: string, page: number): PhraseWindow {
  const learner = useLearner();
  const enabled = useIsFocused();
  const starts = [page, page + 1, page - 1]
    .filter(near => near >= 0)
    .map(near => near * PHRASES_PER_PAGE);
  return useQueries({
    queries: starts.map(first => ({
      ...localQuery(learner, [...phrasePagesKey(textId), first], db =>
        readPhraseRange(db, textId, first, first + PHRASES_PER_PAGE - 1),
      ),
      enabled,
    })),
    combine: combinePages,
  });
}

/** Moves an open text ahead of the others that wait for the analyser. */
export function useAnalyseFirst({ id, staleCount }: TextSummary): void {
  const { analysis } = useLearner();
  const waiting = staleCount > 0;
  useEffect(() => {
    if (waiting) {
      const leaving = new AbortController();
      analysis.analyseText(id, { signal: leaving.signal });
      return () => leaving.abort();
    }
  }, [analysis, id, waiting]);
}

export function useSavePosition(textId: string): Mutation<number> {
  return useLocalMutation((tx, index) => savePosition(tx, textId, index));
}

export function useSetFinished(textId: string): Mutation<boolean> {
  return useLocalMutation((tx, finished) => setFinished(tx, textId, finished));
}

export function useCopyText(textId: string): Mutation {
  const { database, device } = useLearner();
  return useMutation({
    async mutationFn() {
      await device.copyText(
        wholeText(await database.read(db => readPhrases(db, textId))),
      );
    },
  });
}
