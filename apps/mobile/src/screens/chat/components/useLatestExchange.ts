/** Scrolls a conversation as its reply comes in, but never past the message that it answers and corrects. */
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

interface ListProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
  onContentSizeChange(): void;
  onScrollBeginDrag(): void;
}

/** `lastSent` is the index of the learner's latest message. */
export function useLatestExchange<Item>(
  lastSent: number,
  waitingCount: number,
): ListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const following = useRef(false);

  useEffect(() => {
    if (waitingCount > 0) {
      following.current = true;
      ref.current?.scrollToEnd();
    }
  }, [waitingCount]);

  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () =>
      ref.current?.scrollToEnd(),
    );
    return () => listening.remove();
  }, []);

  return {
    ref,
    // A reply grows again once its words have been found.
    onContentSizeChange() {
      const list = ref.current;
      const sent = following.current && list?.getLayout(lastSent);
      if (list && sent && list.computeVisibleIndices().endIndex >= lastSent) {
        list.scrollToOffset({ offset: sent.y });
      }
    },
    onScrollBeginDrag() {
      following.current = false;
    },
  };
}
