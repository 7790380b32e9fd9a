/** Says when more cards are due, if none is today. */
import { useTranslation } from 'react-i18next';

import type { Tally } from '../../hooks/study/tallies';
import { useToday } from '../../hooks/today';
import { daysUntil } from '../../lib/review/schedule';

export function useNextDue(tally: Tally | undefined): string | null {
  const { t } = useTranslation();
  const today = useToday();
  return tally?.next
    ? t('study.nextDue', {
        cards: tally.next.count,
        count: daysUntil(tally.next.dueAt, today),
      })
    : null;
}
