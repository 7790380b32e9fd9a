/** What a search found among the learner's words and in the dictionary. */
import type { Word } from '@surayomi/japanese';
import SearchX from 'lucide-react-native/icons/search-x';
import { createContext, type ReactNode } from 'react';

import { EmptyState, SlotItems, useSlots } from '../../../components';
import type { WordSearch } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { wordName } from '../../../lib/ids';
import { useRequiredContext } from '../../../react/useRequiredContext';
import type { Selection } from '../useSelection';
import { useShortlist } from '../useShortlist';
import { FoundRow } from './FoundRow';
import { ResultsHeading } from './ResultsHeading';

/** Not a prop, so that a keystroke does not draw the list around the results again. */
export const CurrentSearch = createContext<WordSearch | null>(null);

interface Props extends Pick<Selection, 'ticked' | 'toggle'> {
  onAdd: (word: Word) => void;
}

export function SearchResults({ ticked, toggle, onAdd }: Props): ReactNode {
  const t = useT();
  const search = useRequiredContext(CurrentSearch);
  const { items, unfold } = useShortlist(search, ticked);
  const words = items.filter(item => 'lemma' in item);
  const slotAt = useSlots(words);

  if (items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        {...t('study.words.noMatch', { returnObjects: true })}
      />
    );
  }
  return (
    <SlotItems value={words}>
      {items.map(item =>
        'section' in item ? (
          <ResultsHeading key={item.section} {...item} onUnfold={unfold} />
        ) : (
          <FoundRow
            key={words.indexOf(item)}
            slot={slotAt(words.indexOf(item))}
            ticked={ticked?.has(wordName(item))}
            onToggle={toggle}
            onAdd={onAdd}
          />
        ),
      )}
    </SlotItems>
  );
}
