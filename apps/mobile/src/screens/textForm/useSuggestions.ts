/** Fills in the title and author that a source offers, but never over what the learner has entered. */
import { startTransition, useRef, useState } from 'react';

import type { Heading } from '../../lib/importing/aozora';
import type { DetailsForm } from './useDetailsForm';

/** The number rises with each suggestion. It is the key that makes the inputs show their new values. */
export function useSuggestions(
  form: DetailsForm,
): [turn: number, suggest: (heading: Heading) => void] {
  const [turn, setTurn] = useState(0);
  const last = useRef({ title: '', authorName: '' });

  function suggest({ title = '', author = '' }: Heading): void {
    const offered = { title, authorName: author };
    for (const name of ['title', 'authorName'] as const) {
      if (['', last.current[name]].includes(form.getValues(name))) {
        form.setValue(name, offered[name], { shouldDirty: true });
        form.clearErrors(name);
      }
    }
    last.current = offered;
    // Apart from the file's preview, since drawing both at once would freeze the screen.
    startTransition(() => setTurn(current => current + 1));
  }

  return [turn, suggest];
}
