/** The text's phrases, virtualised. The list holds only their indexes; the phrases near the view are read as needed. */
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Loading } from '../../../components';
import {
  PHRASES_PER_PAGE,
  usePhraseWindow,
} from '../../../hooks/reading/reading';
import { useOpeningLayout } from '../useOpeningLayout';
import type { ReadingPlace } from '../useReadingPlace';
import { PhraseRow } from './PhraseRow';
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
  textId,
  phraseCount,
  finished,
  place,
}: Props): ReactNode {
  const { destination, onRead } = place;
  const { byIndex, complete } = usePhraseWindow(
    textId,
    Math.floor(place.index / PHRASES_PER_PAGE),
  );
  const indexes = useMemo(() => [...Array(phraseCount).keys()], [phraseCount]);
  const { sought } = destination;
  const highlighted = destination.lookingUp ? destination.anchor : null;

  // Opening on rows of their true height lands exactly on the phrase.
  const [ready, setReady] = useState(false);
  if (complete && !ready) {
    setReady(true);
  }

  const layout = useOpeningLayout(destination.anchor, phraseCount, ready);

  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: index }) => {
      const phrase = byIndex.get(index);
      return phrase ? (
        <PhraseRow
          phrase={phrase}
          highlighted={index === highlighted}
          sought={index === highlighted ? sought : undefined}
          onRead={onRead}
        />
      ) : (
        <View className="h-24" />
      );
    },
    [byIndex, highlighted, sought, onRead],
  );

  if (!ready) {
    return <Loading />;
  }
  return (
    <FlashList
      testID="phrases"
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      {...layout}
      viewabilityConfig={viewabilityConfig}
      onViewableItemsChanged={({ viewableItems }) => {
        const inView = viewableItems.map(({ item }) => item);
        if (inView.length > 0) {
          place.onScrolled(Math.min(...inView), Math.max(...inView));
        }
      }}
      keyboardDismissMode="none"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<TextEnd textId={textId} finished={finished} />}
    />
  );
});
