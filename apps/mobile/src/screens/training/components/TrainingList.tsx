/** The text's phrases, with the current one kept in view. */
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { HeldList, Loading } from '../../../components';
import { inRange } from '../../../lib/training/settings';
import { useFollowing } from '../useFollowing';
import { usePhraseMenu } from '../usePhraseMenu';
import type { Training, TrainingSource } from '../useTraining';
import { TrainingRow } from './TrainingRow';

const atOnce = { minimumViewTime: 0 };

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
  const { list, opening, byIndex, ready, onScrolled } = useFollowing(
    id,
    current,
    `${start} ${end} ${hideText}`,
  );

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

  return ready ? (
    <HeldList
      key={opening}
      ref={list}
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      opensAt={current}
      viewabilityConfig={atOnce}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first && onScrolled(first.item)
      }
    />
  ) : (
    <Loading />
  );
}
