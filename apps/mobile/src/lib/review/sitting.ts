/** Where a sitting stands after the answers so far. A card answered Again comes back at the end for a second look. */
import type { Answer } from './schedule';

export const SITTING_SIZE = 20;

export interface SittingState {
  /** The index of the card to show. Missing when the sitting is over. */
  current?: number;
  /** The card after it, if there is one whatever the answer. */
  next?: number;
  /** How each card went. Good on a second look still counts as Again. */
  outcomes: (Answer | undefined)[];
  /** Whether each card has left the sitting. */
  done: boolean[];
}

export function sittingAfter(
  size: number,
  given: readonly Answer[],
): SittingState {
  const order = Array.from({ length: size }, (_, card) => card);
  const outcomes: SittingState['outcomes'] = order.map(() => undefined);
  const done = order.map(() => false);
  given.forEach((answer, turn) => {
    const card = order[turn];
    done[card] = answer !== 'again';
    if (answer === 'again') {
      order.push(card);
    }
    outcomes[card] = answer === 'good' ? (outcomes[card] ?? answer) : answer;
  });
  const [current, next] = order.slice(given.length);
  return { current, next, outcomes, done };
}
