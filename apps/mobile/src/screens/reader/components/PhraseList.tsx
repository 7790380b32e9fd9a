/** The text's phrases, virtualised. The list holds only their indexes; the phrases near the view are read as needed. */
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Loading } from '../../../components';
import {
  PHRASES_PER_PAGE,
  usePhraseWindow,
  type ShownPhrase,
} from '../../../hooks/reading/reading';
import { useOpeningLayout } from '../useOpeningLayout';
import type { ReadingPlace } from '../useReadingPlace';
import { useWordTaps, type WordTaps } from '../useWordTaps';
import { PhraseRow, type PhraseRowProps } from './PhraseRow';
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

/** Rows take their phrases from here, so that a page that arrives or changes does not draw the list again. */
const NearPhrases = createContext<ReadonlyMap<number, ShownPhrase>>(new Map());

export const PhraseList = memo(function PhraseList({
  place: { index, destination, onRead, onScrolled },
  ...text
}: Props): ReactNode {
  const { byIndex, complete } = usePhraseWindow(
    text.textId,
    Math.floor(index / PHRASES_PER_PAGE),
  );

  const taps = useWordTaps(byIndex.get(index), onRead);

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
        {...taps}
        onScrolled={onScrolled}
      />
    </NearPhrases>
  ) : (
    <Loading />
  );
});

type RowsProps = Omit<Props, 'place'> &
  Pick<ReadingPlace, 'destination' | 'onScrolled'> &
  WordTaps;

const Rows = memo(function Rows({
  textId,
  phraseCount,
  finished,
  destination: { anchor, lookingUp, sought },
  onTouchWord,
  onPressWord,
  onScrolled,
}: RowsProps): ReactNode {
  const indexes = useMemo(() => [...Array(phraseCount).keys()], [phraseCount]);
  const layout = useOpeningLayout(anchor, phraseCount);

  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: index }) => (
      <Row
        index={index}
        highlighted={lookingUp && index === anchor}
        sought={index === anchor ? sought : undefined}
        onTouchWord={onTouchWord}
        onPressWord={onPressWord}
      />
    ),
    [anchor, lookingUp, sought, onTouchWord, onPressWord],
  );

  return (
    <FlashList
      testID="phrases"
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      {...layout}
      maxItemsInRecyclePool={2}
      viewabilityConfig={viewabilityConfig}
      onViewableItemsChanged={({ viewableItems }) => {
        const inView = viewableItems.map(({ item }) => item);
        if (inView.length > 0) {
          onScrolled(Math.min(...inView), Math.max(...inView));
        }
      }}
      ListFooterComponent={<TextEnd textId={textId} finished={finished} />}
    />
  );
});

function Row({
  index,
  ...row
}: Omit<PhraseRowProps, 'phrase'> & { index: number }): ReactNode {
  const phrase = useContext(NearPhrases).get(index);
  return phrase ? (
    <PhraseRow phrase={phrase} {...row} />
  ) : (
    <View className="h-24" />
  );
}
