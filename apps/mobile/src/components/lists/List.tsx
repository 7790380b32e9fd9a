/** A long list. Opening, filtering or searching it draws no more than the rows in view. */
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useSpareRows } from './useSpareRows';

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
  const isScrolled = useRef(false);
  const noteScroll = useLatestCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      isScrolled.current = event.nativeEvent.contentOffset.y > 0;
      onScroll();
    },
  );
  const lastQuery = useRef(query);
  useEffect(() => {
    if (query !== lastQuery.current && isScrolled.current) {
      list.current?.scrollToTop({ animated: false });
    }
    lastQuery.current = query;
  }, [query]);

  return (
    <FlashList
      ref={list}
      {...settings}
      drawDistance={drawDistance}
      onScroll={noteScroll}
      {...rest}
    />
  );
}
