/** Explain: what the device finds in a sentence, and what the AI says of it. */
import type { ExplainReply } from '@surayomi/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createNote } from '../../db/notebook/createNote';
import type { ShownPhrase } from '../../db/texts/shownPhrases';
import type { Findings } from '../../lib/ai/breakdown';
import {
  explanationHtml,
  type NoteContent,
} from '../../lib/ai/explanationNote';
import {
  aiFailureOf,
  requireConnection,
  type AiFailure,
} from '../../services/ai/failure';
import { examineSentence } from '../../services/ai/findings';
import { useLearner } from '../../store/learner';
import { useLocalMutation, type Mutation, type Query } from '../local';

export function useFindings(phrase: ShownPhrase): Query<Findings> {
  const learner = useLearner();
  return useQuery({
    queryKey: ['assistant', 'findings', phrase.tokens],
    queryFn: () => examineSentence(learner, phrase),
  });
}

export interface Explanation {
  answer: ExplainReply | undefined;
  failure: AiFailure | null;
  retry: () => void;
}

/** An answer took seconds to get, so it is still there when the sheet is opened again. */
const KEEP_ANSWER_MS = 30 * 60_000;

export function useExplanation(sentence: string): Explanation {
  const { api, device } = useLearner();
  const { data, error, refetch } = useQuery({
    queryKey: ['assistant', 'explanation', sentence],
    gcTime: KEEP_ANSWER_MS,
    queryFn({ signal }) {
      requireConnection(device.network);
      return api.explain({ sentence }, signal);
    },
  });
  const failure = error && aiFailureOf(error);

  useEffect(() => {
    if (failure === 'offline') {
      return device.network.subscribe(() => refetch());
    }
  }, [device, failure, refetch]);

  return { answer: data, failure, retry: () => refetch() };
}

/** Gives the new note's id. */
export function useSaveExplanation({
  content,
  textId,
}: ShownPhrase): Mutation<NoteContent, string> {
  return useLocalMutation(async (tx, explanation, { device }) => {
    const id = device.randomId();
    const bodyHtml = explanationHtml(content, explanation);
    await createNote(tx, id, {
      title: content,
      bodyHtml,
      textId,
    });
    return id;
  });
}
