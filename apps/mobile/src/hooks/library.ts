/** The library's texts: listing, importing, adding, changing and deleting them. */
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { deleteText } from '../db/library/deleteText';
import { readTextSummaries, type TextSummary } from '../db/texts/textSummaries';
import { importFile, type ImportedText } from '../lib/importing/importText';
import { tagsOf } from '../lib/library/listing';
import {
  addText,
  editDetails,
  type NewText,
  type TextDetails,
  type TextEdit,
} from '../services/saveText';
import { useLearner } from '../store/learner';
import { useLocalQuery, type Mutation, type Query } from './local';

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

export interface ImportedFile extends ImportedText {
  name: string;
}

/** Lets the learner pick a file, and reads it. Null if they cancel. */
export function usePickTextFile(): Mutation<void, ImportedFile | null> {
  const { device } = useLearner();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const file = await device.documents.pick();
      return file && { ...(await importFile(file)), name: file.name };
    },
  });
}

/** So few are analysed in a moment, and a progress bar would only flicker. */
const QUICK_PHRASES = 100;

interface Adding {
  /** Gives the new text's id, or null if it was cancelled or failed. A failure shows a toast. */
  add(text: NewText): Promise<string | null>;
  cancel(): void;
  /** From 0 to 1. Null unless a long text is being added. */
  progress: number | null;
}

/** Unmounting cancels too. */
export function useAddText(): Adding {
  const learner = useLearner();
  const [progress, setProgress] = useState<number | null>(null);
  const attempt = useRef<AbortController>(null);
  const cancel = useCallback(() => attempt.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const { mutateAsync } = useMutation({
    mutationFn(text: NewText) {
      attempt.current = new AbortController();
      const isLong = text.imported.phrases.length > QUICK_PHRASES;
      setProgress(isLong ? 0 : null);
      return addText(learner, text, {
        signal: attempt.current.signal,
        onProgress: isLong ? setProgress : undefined,
      });
    },
    onSettled: () => setProgress(null),
  });
  return { add: text => mutateAsync(text).catch(() => null), cancel, progress };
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
