/** Keeps a conversation at its latest reply until it is scrolled back, but never past the message that the reply answers and corrects. */
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

/** `lastSent` is the index of the learner's latest message. */
export function useLatestExchange<Item>(
  ref: RefObject<FlashListRef<Item> | null>,
  lastSent: number,
  waitingCount: number,
): Pick<FlashListProps<Item>, 'onContentSizeChange' | 'onScroll'> {
  const following = useRef(true);
  const lastScroll = useRef({ offset: 0, range: 0 });

  useEffect(() => {
    if (waitingCount > 0) {
      following.current = true;
      ref.current?.scrollToEnd();
    }
  }, [ref, waitingCount]);

  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () =>
      ref.current?.scrollToEnd(),
    );
    return () => listening.remove();
  }, [ref]);

  return {
    // A reply grows again once its words have been found.
    onContentSizeChange() {
      const sent = following.current && ref.current?.getLayout(lastSent);
      if (sent) {
        ref.current?.scrollToOffset({ offset: sent.y });
      }
    },
    // Not a drag's start, since a screen reader scrolls without one.
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const last = lastScroll.current;
      const range = contentSize.height - layoutMeasurement.height;
      if (range === last.range && contentOffset.y < last.offset) {
        following.current = false;
      }
      lastScroll.current = { offset: Math.min(contentOffset.y, range), range };
    },
  };
}
