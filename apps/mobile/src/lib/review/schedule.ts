/** The review rule, the same for words and kanji. A card is due by local day, whatever the hour. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Card } from './card';

export const answers = ['again', 'good', 'known'] as const;
export type Answer = (typeof answers)[number];

/** A century. Without it, a run of early reviews would reach a year that no date can hold. */
const LONGEST_INTERVAL_DAYS = 36_500;

export function intervalAfter(card: Card, answer: 'again' | 'good'): number {
  const days =
    answer === 'again' ? 1 : Math.round(card.intervalDays * card.ease);
  return Math.min(LONGEST_INTERVAL_DAYS, Math.max(1, days));
}

export function schedule(card: Card, answer: Answer, now: Date): Card {
  if (answer === 'known') {
    return { ...card, status: 'known', dueAt: null };
  }
  const intervalDays = intervalAfter(card, answer);
  return {
    ...card,
    status: 'learning',
    intervalDays,
    dueAt: addDays(now, intervalDays).toISOString(),
  };
}

/** The card as its second look finds it. */
export function lapsed(card: Card): Card {
  return { ...card, intervalDays: intervalAfter(card, 'again') };
}

/** Zero for what is due today or overdue. */
export function daysUntil(dueAt: string, now: number): number {
  return Math.max(0, differenceInCalendarDays(dueAt, now));
}
