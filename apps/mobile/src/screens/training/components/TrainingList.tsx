/** The text's phrases, with the current one kept in view. */
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Loading } from '../../../components';
import { PHRASES_PER_PAGE, usePhraseWindow } from '../../../hooks/reading';
import { inRange } from '../../../lib/training/settings';
import type { Training, TrainingSource } from '../useTraining';
import { TrainingRow } from './TrainingRow';
import { usePhraseMenu } from './usePhraseMenu';

/** Further than this, the rows between have no true height yet, so the list opens afresh. */
const LONGEST_SCROLL = 10;

interface Props {
  source: TrainingSource;
  training: Training;
}

export function TrainingList({ source, training }: Props): ReactNode {
  const { id, phraseCount } = source.text;
  const { start, end, hideText } = training.settings;
  const current = training.current?.index ?? start - 1;
  const { stop } = training.player;
  const openMenu = usePhraseMenu(source, training);
  const list = useRef<FlashListRef<number>>(null);
  const animated = !useReducedMotion();

  const [view, setView] = useState({
    current,
    top: current,
    opening: 0,
    ready: false,
  });
  const { byIndex, complete } = usePhraseWindow(
    id,
    Math.floor(view.top / PHRASES_PER_PAGE),
  );
  if (current !== view.current) {
    setView(
      Math.abs(current - view.top) > LONGEST_SCROLL
        ? { current, top: current, opening: view.opening + 1, ready: false }
        : { ...view, current },
    );
  } else if (complete && !view.ready) {
    setView({ ...view, ready: true });
  }

  useEffect(() => {
    if (list.current) {
      reveal(list.current, current, animated);
    }
  }, [animated, current]);

  const indexes = useMemo(() => [...Array(phraseCount).keys()], [phraseCount]);
  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: index }) => {
      const phrase = byIndex.get(index);
      if (!phrase) {
        return <View className="h-20" />;
      }
      return (
        <TrainingRow
          phrase={phrase}
          current={index === current}
          inRange={inRange({ start, end }, index)}
          hidden={hideText}
          onLookUp={stop}
          onMenu={openMenu}
        />
      );
    },
    [byIndex, current, start, end, hideText, stop, openMenu],
  );

  return view.ready ? (
    <FlashList
      key={view.opening}
      ref={list}
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      initialScrollIndex={current || undefined}
      viewabilityConfig={atOnce}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first && setView(before => ({ ...before, top: first.item }))
      }
    />
  ) : (
    <Loading />
  );
}

const atOnce = { minimumViewTime: 0 };

/** A little above the middle, or at the top when the phrase is taller than the list. */
function reveal(
  list: FlashListRef<number>,
  index: number,
  animated: boolean,
): void {
  const row = list.getLayout(index);
  if (row) {
    const spare = Math.max(0, list.getWindowSize().height - row.height);
    list.scrollToOffset({ offset: Math.max(0, row.y - spare / 3), animated });
  }
}
