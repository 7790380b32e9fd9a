/** What a search found among the learner's words and in the dictionary. */
import type { Word } from '@surayomi/japanese';
import SearchX from 'lucide-react-native/icons/search-x';
import { createContext, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { EmptyState } from '../../../components';
import type { WordSearch } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import { useRequiredContext } from '../../../react/useRequiredContext';
import { useMarkWithUndo } from '../useMarkWithUndo';
import type { Selection } from '../useSelection';
import { useShortlist } from '../useShortlist';
import { ResultsHeading } from './ResultsHeading';
import { VocabularyRow } from './VocabularyRow';

/** Not a prop, so that a keystroke does not draw the list around the results again. */
export const CurrentSearch = createContext<WordSearch | null>(null);

export function SearchResults({
  ticked,
  toggle,
}: Pick<Selection, 'ticked' | 'toggle'>): ReactNode {
  const t = useT();
  const search = useRequiredContext(CurrentSearch);
  const { items, unfold } = useShortlist(search, ticked);
  const { mark } = useMarkWithUndo();
  const add = useLatestCallback((word: Word) => mark([word], 'learning'));

  if (items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        {...t('study.words.noMatch', { returnObjects: true })}
      />
    );
  }
  // Rewriting a row costs less than replacing it, so each is keyed by its place.
  return items.map((item, at) =>
    'section' in item ? (
      <ResultsHeading key={item.section} {...item} onUnfold={unfold} />
    ) : (
      <VocabularyRow
        key={at}
        found
        word={item}
        ticked={ticked?.has(wordName(item))}
        onToggle={toggle}
        onAdd={add}
      />
    ),
  );
}
