/** Keeps a conversation at its latest reply until it is scrolled back, but never past the message that the reply answers and corrects. */
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useSteadyRows } from '../../../components';

/** `lastSent` is the index of the learner's latest message. */
export function useLatestExchange<Item>(
  ref: RefObject<FlashListRef<Item> | null>,
  lastSent: number,
  waitingCount: number,
): Pick<
  FlashListProps<Item>,
  | 'initialScrollIndex'
  | 'onCommitLayoutEffect'
  | 'onContentSizeChange'
  | 'onScroll'
> {
  const steady = useSteadyRows(ref);
  const following = useRef(true);
  const lastScroll = useRef({ offset: 0, range: 0 });

  function follow(): void {
    const sent = following.current && ref.current?.getLayout(lastSent);
    if (sent) {
      ref.current?.scrollToOffset({ offset: sent.y });
    }
  }

  const onSent = useEffectEvent(follow);
  useEffect(() => {
    if (waitingCount > 0) {
      following.current = true;
      onSent();
    }
  }, [waitingCount]);

  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () =>
      ref.current?.scrollToEnd(),
    );
    return () => listening.remove();
  }, [ref]);

  return {
    // FlashList repeats its first scroll for a moment, so it must aim at the same row.
    initialScrollIndex: Math.max(0, lastSent),
    onCommitLayoutEffect: steady.onCommitLayoutEffect,
    // A reply grows again once its words have been found.
    onContentSizeChange: follow,
    // Not a drag's start, since a screen reader scrolls without one.
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      steady.onScroll();
      const last = lastScroll.current;
      const range = contentSize.height - layoutMeasurement.height;
      if (range === last.range && contentOffset.y < last.offset) {
        following.current = false;
      }
      lastScroll.current = { offset: Math.min(contentOffset.y, range), range };
    },
  };
}
