/** The level check's next word, and its result. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { DictEntry } from '../../db/dictionary/dictionary';
import { QUESTIONS, type StartingPoint } from '../../lib/level/check';
import {
  drawQuestion,
  makeOffer,
  type CheckAnswer,
  type Offer,
} from '../../services/level/levelCheck';
import { useLearner } from '../../store/learner';
import type { Query } from '../local';

export type { CheckAnswer, Offer };

function keyOf(answers: readonly CheckAnswer[]): unknown {
  return answers.map(({ rank, known }) => [rank, known]);
}

/** Keeps the last word while the next is drawn. Taking an answer back brings the same word again. */
export function useQuestion(
  start: StartingPoint,
  answers: readonly CheckAnswer[],
): Query<DictEntry> {
  const { dictionary } = useLearner();
  const [draws] = useState(() =>
    Array.from({ length: QUESTIONS }, Math.random),
  );
  const draw = draws[answers.length];
  return useQuery({
    queryKey: ['levelCheck', start, keyOf(answers), draw],
    queryFn: () => drawQuestion(dictionary, start, answers, draw),
    placeholderData: keepPreviousData,
  });
}

/** Read once, so that the list stays still while it is looked over. */
export function useOffer(
  start: StartingPoint,
  answers: readonly CheckAnswer[],
): Query<Offer> {
  const learner = useLearner();
  return useQuery({
    queryKey: ['levelCheck', start, keyOf(answers), 'offer'],
    queryFn: () => makeOffer(learner, start, answers),
  });
}
