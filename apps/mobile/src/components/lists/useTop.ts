/** Starts a list from its top with each new search, and keeps the view full there when the header shrinks. */
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

interface Top {
  onScrolledTo(offset: number): void;
  afterLayout(): void;
}

export function useTop<Item>(
  ref: RefObject<FlashListRef<Item> | null>,
  query: string | undefined,
): Top {
  const isScrolled = useRef(false);
  const headerHeight = useRef(0);

  useEffect(() => {
    if (isScrolled.current) {
      ref.current?.scrollToTop({ animated: false });
    }
  }, [ref, query]);

  // FlashList counts from its first row, so it takes the view to have risen with the header. Only a scroll tells it otherwise.
  const afterLayout = useCallback(() => {
    const list = ref.current;
    if (list?.getLayout(0)) {
      const height = list.getFirstItemOffset();
      const hasShrunk = height < headerHeight.current - 1;
      headerHeight.current = height;
      if (hasShrunk && !isScrolled.current) {
        list.scrollToIndex({ index: 0, viewOffset: -height, animated: false });
      }
    }
  }, [ref]);

  return {
    onScrolledTo(offset) {
      isScrolled.current = offset > 0;
    },
    afterLayout,
  };
}
