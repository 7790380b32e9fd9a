/** The card in hand, and the next one drawn ahead of its turn. */
import { useDeferredValue, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { ReviewCard, Sitting } from '../../../hooks/study/review';
import { Flashcard } from './Flashcard';

interface Props {
  cards: readonly ReviewCard[];
  sitting: Sitting;
}

export function Deck({ cards, sitting }: Props): ReactNode {
  const { current, next, outcomes, turn, rewinds } = sitting;
  const answer = useLatestCallback(sitting.answer);
  // A card that Undo puts back must come face down again.
  const keyOf = (ahead: number): string => `${rewinds} ${turn + ahead}`;
  const isDealt = useDeferredValue(keyOf(0), '') === keyOf(0);

  // Not `Activity`: Reanimated warns of a view that is drawn again before it has mounted.
  return [current, isDealt ? next : undefined].map(
    (card, ahead) =>
      card !== undefined && (
        <Flashcard
          key={keyOf(ahead)}
          inHand={ahead === 0}
          drawn={cards[card]}
          secondLook={outcomes[card] !== undefined}
          onAnswer={answer}
        />
      ),
  );
}
