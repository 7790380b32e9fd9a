/** The library's texts: listing, changing and deleting them. */
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteText } from '../../db/library/deleteText';
import {
  readTextSummaries,
  type TextSummary,
} from '../../db/texts/textSummaries';
import { tagsOf } from '../../lib/library/listing';
import {
  editDetails,
  type TextDetails,
  type TextEdit,
} from '../../services/library/saveText';
import { useLearner } from '../../store/learner';
import { useLocalQuery, type Mutation, type Query } from '../local';

export type { TextDetails };

const allTexts = ['texts', 'all'];

export function useTexts(): Query<TextSummary[]> {
  return useLocalQuery(allTexts, db => readTextSummaries(db));
}

/** Every tag in use, the commonest first. */
export function useTags(): Query<string[]> {
  return useLocalQuery(['texts', 'tags'], async db =>
    tagsOf(await readTextSummaries(db)),
  );
}

export function useEditDetails(textId: string): Mutation<Partial<TextEdit>> {
  const learner = useLearner();
  return useMutation({
    mutationFn: edit => editDetails(learner, textId, edit),
  });
}

/** The text leaves the list at once, since a novel's tokens take a moment to clear. */
export function useDeleteText(): Mutation<string> {
  const { database } = useLearner();
  const client = useQueryClient();
  return useMutation({
    mutationFn: textId => database.write(tx => deleteText(tx, textId)),
    onMutate(textId) {
      client.setQueryData<TextSummary[]>(allTexts, texts =>
        texts?.filter(text => text.id !== textId),
      );
    },
    onError: () => client.invalidateQueries({ queryKey: allTexts }),
  });
}
