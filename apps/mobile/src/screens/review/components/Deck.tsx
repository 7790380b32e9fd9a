/** The card in hand. An answer only swaps which card shows: the next is drawn before its turn, and the last is cleared after. */
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ReviewCard, Sitting } from '../../../hooks/study/review';
import { Flashcard, InHand } from './Flashcard';

interface Props {
  cards: readonly ReviewCard[];
  sitting: Sitting;
}

interface Dealt {
  key: string;
  drawn: ReviewCard;
  secondLook: boolean;
}

export function Deck({ cards, sitting }: Props): ReactNode {
  const { current, next, outcomes, turn, rewinds, answer } = sitting;

  const deal = (card: number | undefined, ahead: number): Dealt | null =>
    card === undefined
      ? null
      : {
          // A card that Undo puts back must come face down again.
          key: `${rewinds} ${turn + ahead}`,
          drawn: cards[card],
          secondLook: outcomes[card] !== undefined,
        };
  const hand = deal(current, 0);
  const last = useDeferredValue(hand, null);
  const onTable =
    last?.key === hand?.key ? [hand, deal(next, 1)] : [last, hand];

  // Not `Activity`: Reanimated warns of a view that is drawn again before it has mounted.
  return onTable.map(
    dealt =>
      dealt && (
        <View
          key={dealt.key}
          aria-hidden={dealt !== hand}
          className={dealt === hand ? 'flex-1' : 'hidden'}
        >
          <InHand value={dealt === hand}>
            <Flashcard
              drawn={dealt.drawn}
              secondLook={dealt.secondLook}
              onAnswer={answer}
            />
          </InHand>
        </View>
      ),
  );
}
