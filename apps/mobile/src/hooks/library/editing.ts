/** The Dynamic Text editor's read and write. */
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Draft } from '../../lib/editing/draft';
import {
  openForEditing,
  saveDraft,
  type OpenedText,
  type SaveOutcome,
} from '../../services/library/editPhrases';
import { useLearner } from '../../store/learner';
import type { Mutation, Query } from '../local';

export type { OpenedText, SaveOutcome };

/** Read once and never refreshed, so that sync cannot pull the text from under a draft. */
export function useOpenedText(textId: string): Query<OpenedText | null> {
  const { database } = useLearner();
  return useQuery({
    queryKey: ['editor', textId],
    queryFn: () => database.read(db => openForEditing(db, textId)),
    gcTime: 0,
  });
}

export function useSaveDraft(opened: OpenedText): Mutation<Draft, SaveOutcome> {
  const learner = useLearner();
  return useMutation({
    mutationFn: (draft: Draft) => saveDraft(learner, opened, draft),
  });
}
