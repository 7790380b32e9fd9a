/** What stands above the words: the filters and, unless a search is showing, the order and the way into Review. */
import type { ReactNode } from 'react';

import { ChipStrip, useIsShortScreen } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import type { Tally } from '../../../hooks/study/tallies';
import type { ListView } from '../useListView';
import { SortChip, StatusChips } from './ListControls';
import { ReviewPrompt } from './ReviewPrompt';
import { TextChip } from './TextChip';

interface Props {
  view: ListView;
  text: TextSummary | undefined;
  tally: Tally;
  searching: boolean;
  selecting: boolean;
}

export function VocabularyControls({
  view,
  text,
  tally,
  searching,
  selecting,
}: Props): ReactNode {
  const crowded = useIsShortScreen() && selecting;
  return (
    <>
      <StatusChips view={view} tally={tally} />
      <ChipStrip>
        <TextChip chosen={text} onChoose={id => view.change({ textId: id })} />
        {!searching && <SortChip view={view} />}
      </ChipStrip>
      {!searching && !crowded && (
        <ReviewPrompt
          scope={{ deck: 'words', status: view.status, textId: view.textId }}
          tally={tally}
        />
      )}
    </>
  );
}
