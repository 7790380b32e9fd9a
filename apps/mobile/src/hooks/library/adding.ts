/** Reading a picked file, and adding a text to the library. */
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { yieldNow } from '../../lib/async/yielding';
import { importFile, type ImportedText } from '../../lib/importing/importText';
import { addText, type NewText } from '../../services/library/saveText';
import { useLearner } from '../../store/learner';
import type { Mutation } from '../local';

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
    async mutationFn(text: NewText) {
      attempt.current = new AbortController();
      const { signal } = attempt.current;
      const isLong = text.imported.phrases.length > QUICK_PHRASES;
      setProgress(isLong ? 0 : null);
      // Drawing the progress gets a slice of its own.
      await yieldNow();
      return addText(learner, text, {
        signal,
        onProgress: isLong ? setProgress : undefined,
      });
    },
    onSettled: () => setProgress(null),
  });
  return { add: text => mutateAsync(text).catch(() => null), cancel, progress };
}
