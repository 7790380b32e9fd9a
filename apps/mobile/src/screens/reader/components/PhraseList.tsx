/** The text's phrases, virtualised. The list holds only their indexes; the phrases near the view are read as needed. */
import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';

import { HeldList, Loading } from '../../../components';
import {
  PHRASES_PER_PAGE,
  usePhraseWindow,
} from '../../../hooks/reading/reading';
import type { ReadingPlace } from '../useReadingPlace';
import { useTouches, type Touches } from '../useTouches';
import { NearPhrases, PhraseRow } from './PhraseRow';
import { TextEnd } from './TextEnd';

/** A sliver of the phrase above does not make it the one being read. */
const viewabilityConfig = {
  viewAreaCoveragePercentThreshold: 3,
  minimumViewTime: 0,
};

interface Props {
  textId: string;
  phraseCount: number;
  finished: boolean;
  place: ReadingPlace;
}

export const PhraseList = memo(function PhraseList({
  place: { index, destination, onRead, onScrolled },
  ...text
}: Props): ReactNode {
  const { byIndex, complete } = usePhraseWindow(
    text.textId,
    Math.floor(index / PHRASES_PER_PAGE),
  );

  const touches = useTouches(byIndex, index, onRead);

  // Opening on rows of their true height lands exactly on the phrase.
  const [ready, setReady] = useState(false);
  if (complete && !ready) {
    setReady(true);
  }

  return ready ? (
    <NearPhrases value={byIndex}>
      <Rows
        {...text}
        destination={destination}
        touches={touches}
        onScrolled={onScrolled}
      />
    </NearPhrases>
  ) : (
    <Loading />
  );
});

type RowsProps = Omit<Props, 'place'> &
  Pick<ReadingPlace, 'destination' | 'onScrolled'> & { touches: Touches };

const Rows = memo(function Rows({
  textId,
  phraseCount,
  finished,
  destination: { anchor, lookingUp, sought },
  touches,
  onScrolled,
}: RowsProps): ReactNode {
  // The text's end is a row. The list takes no account of a footer's height, and would draw that much more above the view.
  const indexes = useMemo(
    () => [...Array(phraseCount + 1).keys()],
    [phraseCount],
  );

  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: index }) =>
      index === phraseCount ? (
        <TextEnd textId={textId} finished={finished} />
      ) : (
        <PhraseRow
          index={index}
          highlighted={lookingUp && index === anchor}
          sought={index === anchor ? sought : undefined}
          touches={touches}
        />
      ),
    [textId, phraseCount, finished, anchor, lookingUp, sought, touches],
  );

  return (
    <HeldList
      testID="phrases"
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      opensAt={anchor}
      maxItemsInRecyclePool={2}
      viewabilityConfig={viewabilityConfig}
      onViewableItemsChanged={({ viewableItems }) => {
        const inView = viewableItems.map(({ item }) =>
          Math.min(item, phraseCount - 1),
        );
        if (inView.length > 0) {
          onScrolled(Math.min(...inView), Math.max(...inView));
        }
      }}
    />
  );
});
