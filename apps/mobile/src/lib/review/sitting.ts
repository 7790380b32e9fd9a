/**
 * Where a sitting stands, worked out from the replies given so far.
 *
 * A card answered Again comes back at the end for a second look. That look
 * offers "Got it", which stores nothing, in place of Good: Good would multiply
 * the day that Again has just set, and a forgotten word would wait three days
 * while a remembered new one waits one.
 */
import type { Answer } from './schedule';

export const SITTING_SIZE = 20;

export type Reply = Answer | 'gotIt';

export interface Progress {
  /** The index of the card to show. Missing when the sitting is over. */
  current?: number;
  /** The answer that stands for each card. */
  outcomes: (Answer | undefined)[];
  /** Whether each card has left the sitting. */
  done: boolean[];
}

export function progressOf(size: number, replies: readonly Reply[]): Progress {
  const order = Array.from({ length: size }, (_, card) => card);
  const outcomes: Progress['outcomes'] = order.map(() => undefined);
  const done = order.map(() => false);
  replies.forEach((reply, turn) => {
    const card = order[turn];
    done[card] = reply !== 'again';
    if (reply === 'again') {
      order.push(card);
    }
    if (reply !== 'gotIt') {
      outcomes[card] = reply;
    }
  });
  return { current: order[replies.length], outcomes, done };
}

export function repliesOffered(secondLook: boolean): Reply[] {
  return ['again', secondLook ? 'gotIt' : 'good', 'known'];
}
