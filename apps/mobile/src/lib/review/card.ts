/** What words and kanji share: a status and a place in the review schedule. */
import type { Status } from '@surayomi/contract';

export interface Card {
  status: Status;
  dueAt: string | null;
  intervalDays: number;
  ease: number;
}

export const newCard: Card = {
  status: 'unknown',
  dueAt: null,
  intervalDays: 0,
  ease: 2.5,
};

/** A card that starts being learned is due at once. Gives `card` itself back when nothing changes. */
export function withStatus(card: Card, status: Status, now: Date): Card {
  if (card.status === status) {
    return card;
  }
  return {
    ...newCard,
    status,
    dueAt: status === 'learning' ? now.toISOString() : null,
  };
}
