/** The card in hand, and the next one drawn ahead of its turn. */
import { Activity, type ReactNode } from 'react';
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
  return [current, next].map(
    (card, ahead) =>
      card !== undefined && (
        // A card that Undo puts back must come face down again.
        <Activity
          key={`${rewinds} ${turn + ahead}`}
          mode={ahead ? 'hidden' : 'visible'}
        >
          <Flashcard
            drawn={cards[card]}
            secondLook={outcomes[card] !== undefined}
            onAnswer={answer}
          />
        </Activity>
      ),
  );
}
