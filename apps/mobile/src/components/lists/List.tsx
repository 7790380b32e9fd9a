/** A long list. Opening, filtering or searching it draws no more than the rows in view. */
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useSpareRows } from './useSpareRows';
import { useTop } from './useTop';

const settings = {
  // A row that leaves is still reused by one that enters. Any kept beyond that are drawn again with each change of data.
  maxItemsInRecyclePool: 0,
  // The first screen would otherwise be laid out two rows at a time.
  overrideProps: { initialDrawBatchSize: 12 },
  // It would follow a row that a new order has moved.
  maintainVisibleContentPosition: { disabled: true },
  onEndReachedThreshold: 1.5,
  keyboardShouldPersistTaps: 'handled',
} satisfies Partial<FlashListProps<unknown>>;

export interface ListProps<Item> extends FlashListProps<Item> {
  /** A new search starts from the top. */
  query?: string;
  /** Whatever else chooses and orders the rows. */
  filter?: readonly unknown[];
}

export function List<Item>({
  query,
  filter,
  ...rest
}: ListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const { drawDistance, onScroll } = useSpareRows(
    JSON.stringify([query, filter]),
    Boolean(query),
  );
  useScrollToTop(list);
  const top = useTop(list, query);
  const noteScroll = useLatestCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      top.onScrolledTo(event.nativeEvent.contentOffset.y);
      onScroll();
    },
  );

  return (
    <FlashList
      ref={list}
      {...settings}
      drawDistance={drawDistance}
      onScroll={noteScroll}
      onCommitLayoutEffect={top.afterLayout}
      {...rest}
    />
  );
}
