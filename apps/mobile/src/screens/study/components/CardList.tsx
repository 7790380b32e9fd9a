/** The scrolling list of Vocabulary and of the Kanji List. */
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { drawingFor } from '../../../react/drawDistance';

interface Props<Item> extends FlashListProps<Item> {
  /** A new search starts from the top. */
  query?: string;
}

export function CardList<Item>({ query, ...rest }: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);
  return (
    <FlashList
      ref={list}
      {...drawingFor(query)}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}
