/** Saving vocabulary and subtitles as files. Each gives null when the learner cancels. */
import { useMutation } from '@tanstack/react-query';

import type { TextSummary } from '../../db/texts/textSummaries';
import type { VocabularyFilter } from '../../lib/review/scope';
import {
  exportAsSrt,
  exportForAnki,
  type Exported,
} from '../../services/library/exporting';
import { useLearner } from '../../store/learner';
import type { Mutation } from '../local';

export type { Exported };

export function useExportForAnki(): Mutation<
  VocabularyFilter,
  Exported | null
> {
  const learner = useLearner();
  return useMutation({ mutationFn: filter => exportForAnki(learner, filter) });
}

export function useExportAsSrt(): Mutation<TextSummary, Exported | null> {
  const learner = useLearner();
  return useMutation({ mutationFn: text => exportAsSrt(learner, text) });
}
