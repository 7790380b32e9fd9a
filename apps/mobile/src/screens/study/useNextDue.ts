/** Says when more cards are due, if none is today. */
import type { Tally } from '../../hooks/study/tallies';
import { useToday } from '../../hooks/today';
import { useT } from '../../i18n/wording';
import { daysUntil } from '../../lib/review/schedule';

export function useNextDue(tally: Tally | undefined): string | null {
  const t = useT();
  const today = useToday();
  return tally?.next
    ? t('study.nextDue', {
        cards: tally.next.count,
        count: daysUntil(tally.next.dueAt, today),
      })
    : null;
}
