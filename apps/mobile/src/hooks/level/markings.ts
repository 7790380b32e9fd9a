/** Marking many words at once, and undoing it. */
import type { Word } from '@surayomi/japanese';
import { useState } from 'react';

import {
  markWords,
  readMarkings,
  undoMarking,
  type Marking,
  type NewMarking,
} from '../../db/level/markings';
import { readUnknownWords } from '../../db/level/wordsToLearn';
import { withEntries } from '../../db/study/vocabulary';
import { readTextSummary } from '../../db/texts/textSummaries';
import { describeWord } from '../../lib/words/describeWord';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export type { Marking, NewMarking };

/** `share` is how far it has come. */
export type Marker = Mutation<NewMarking, Marking | null> & { share: number };

export function useMarker(): Marker {
  const [share, setShare] = useState(0);
  const mutation = useLocalMutation((tx, marking: NewMarking) => {
    setShare(0);
    return markWords(tx, marking, setShare);
  });
  return { ...mutation, share };
}

export function useMarkings(): Query<Marking[]> {
  return useLocalQuery(['markings'], readMarkings);
}

export function useUndoMarking(): Mutation<Marking, number> {
  return useLocalMutation((tx, { key }) => undoMarking(tx, key));
}

export interface RestOfText {
  title: string;
  words: Word[];
  /** The headwords of the rarest few. */
  examples: string[];
}

const EXAMPLES = 24;

/** Null until the text has been analysed, since only then are all its words there. */
export function useRestOfText(
  textId: string,
  lastIndex: number | undefined,
  enabled: boolean,
): Query<RestOfText | null> {
  return useLocalQuery(
    ['texts', textId, 'rest', lastIndex],
    async (db, { dictionary }) => {
      const text = await readTextSummary(db, textId);
      if (!text || text.staleCount > 0) {
        return null;
      }
      const words = await readUnknownWords(db, textId, lastIndex);
      const rarest = await withEntries(dictionary, words.slice(0, EXAMPLES));
      return {
        title: text.title,
        words,
        examples: rarest.map(word => describeWord(word, word.entry).headword),
      };
    },
    { enabled },
  );
}
