/** Where a new text comes from. Both the paste and the file are kept, whichever is showing. */
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { usePickTextFile, type ImportedFile } from '../../hooks/library/adding';
import { refusalMessage } from '../../i18n/refusalMessage';
import { useT } from '../../i18n/wording';
import { unwrapWork, type Heading } from '../../lib/importing/aozora';
import { importPaste, type ImportedText } from '../../lib/importing/importText';
import { cleanText } from '../../lib/text/clean';

type Kind = 'paste' | 'file';

export interface Source {
  kind: Kind;
  pasted: string;
  file: ImportedFile | null;
  error: string | undefined;
  picking: boolean;
  show(kind: Kind): void;
  paste(text: string): void;
  pickFile(): void;
  /** Null, with `error` set, if it cannot be a text. */
  read(): Promise<ImportedText | null>;
}

/** More than typing adds at once. */
const LEAST_PASTE = 100;

export function useSource(onHeading: (heading: Heading) => void): Source {
  const t = useT();
  const [kind, setKind] = useState<Kind>('paste');
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState<ImportedFile | null>(null);
  const [error, setError] = useState<string>();
  const picker = usePickTextFile();

  function refuse(reason: unknown): null {
    setError(refusalMessage(reason));
    return null;
  }

  function accept(picked: ImportedFile | null): void {
    if (picked) {
      setFile(picked);
      onHeading(picked);
    }
  }

  return {
    kind,
    pasted,
    file,
    error,
    picking: picker.isPending,
    show: useLatestCallback((next: Kind) => {
      setError(undefined);
      setKind(next);
    }),
    paste: useLatestCallback((text: string) => {
      setError(undefined);
      setPasted(text);
      if (Math.abs(text.length - pasted.length) >= LEAST_PASTE) {
        const work = unwrapWork(cleanText(text));
        if (work.title) {
          onHeading(work);
        }
      }
    }),
    pickFile: useLatestCallback(() => {
      setError(undefined);
      picker.mutate(undefined, { onSuccess: accept, onError: refuse });
    }),
    read: useLatestCallback(async () => {
      if (kind === 'paste') {
        return importPaste(pasted).catch(refuse);
      }
      setError(file ? undefined : t('textForm.fileMissing'));
      return file;
    }),
  };
}
