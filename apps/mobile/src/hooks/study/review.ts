/** A sitting of review: its cards, the answers to them, and the sentences on their backs. */
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  drawSitting,
  storeAnswer,
  type ReviewCard,
  type TakeBack,
} from '../../db/study/review';
import {
  readEasySentence,
  readSentenceAt,
  type Sentence,
} from '../../db/study/sentences';
import type { SourcedWord } from '../../db/study/vocabulary';
import type { Answer } from '../../lib/review/schedule';
import type { ReviewScope } from '../../lib/review/scope';
import { sittingAfter, type SittingState } from '../../lib/review/sitting';
import { useLearner } from '../../store/learner';
import { useLocalMutation, useLocalQuery, type Query } from '../local';

export type { ReviewCard, SourcedWord };

/** Drawn once: the cards must not shift as they are answered. */
export function useSittingCards(scope: ReviewScope): Query<ReviewCard[]> {
  const { database, dictionary, device } = useLearner();
  return useQuery({
    queryKey: ['sittings', useId()],
    queryFn: () =>
      database.read(db => drawSitting(db, dictionary, scope, device.now())),
  });
}

interface Turn {
  answer: Answer;
  stored: Promise<TakeBack | void>;
}

export interface Sitting extends SittingState {
  /** How many answers have been given. */
  turn: number;
  /** How often answers have been taken back. */
  rewinds: number;
  answer(card: ReviewCard, answer: Answer): void;
  undo(): void;
}

/** Each answer is stored as it is given, but the next card does not wait for that. A card whose answer fails to save comes back. */
export function useSitting(size: number): Sitting {
  const [turns, setTurns] = useState<Turn[]>([]);
  const [rewinds, setRewinds] = useState(0);
  const turn = turns.length;
  const { mutateAsync: store } = useLocalMutation(
    (tx, [card, answer]: [ReviewCard, Answer]) => storeAnswer(tx, card, answer),
  );
  // It joins the queue at once, behind its answer and ahead of whatever is answered next.
  const { mutate: takeBack } = useLocalMutation(async (tx, { stored }: Turn) =>
    (await stored)?.(tx),
  );

  function rewindTo(length: number): void {
    setTurns(taken => taken.slice(0, length));
    setRewinds(count => count + 1);
  }

  return {
    ...sittingAfter(
      size,
      turns.map(taken => taken.answer),
    ),
    turn,
    rewinds,
    answer: useLatestCallback((card: ReviewCard, answer: Answer) => {
      const stored = store([card, answer]).catch(() => rewindTo(turn));
      setTurns([...turns, { answer, stored }]);
    }),
    undo: useLatestCallback(() => {
      takeBack(turns[turn - 1]);
      rewindTo(turn - 1);
    }),
  };
}

export interface CardSentences {
  source?: Sentence;
  /** One in which the card's word is the only one not known. */
  easy?: Sentence;
}

export function useCardSentences(word: SourcedWord): Query<CardSentences> {
  const { lemma, reading, source } = word;
  return useLocalQuery(
    ['words', lemma, reading, 'cardSentences', source?.phraseId],
    async db => ({
      source: source && (await readSentenceAt(db, source)),
      easy: await readEasySentence(db, word, source?.content),
    }),
  );
}
