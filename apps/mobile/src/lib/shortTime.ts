/** When something happened, as briefly as a list row can say it. */
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

export function shortTime(time: string | number, now: number): string {
  if (isSameDay(time, now)) {
    return format(time, 'HH:mm');
  }
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}
