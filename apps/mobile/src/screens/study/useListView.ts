/** How a list of words or kanji is filtered and sorted. */
import { useState } from 'react';

import type { CardSort, VocabularyFilter } from '../../lib/review/scope';

interface Choices extends VocabularyFilter {
  sort: CardSort;
}

export interface ListView extends Choices {
  change(choices: Partial<Choices>): void;
}

export function useListView(initial?: VocabularyFilter): ListView {
  const [choices, setChoices] = useState<Choices>({
    ...initial,
    sort: 'frequency',
  });
  return {
    ...choices,
    change: changed => setChoices(current => ({ ...current, ...changed })),
  };
}
