/** How the app writes dates. */
import { format, isSameDay, isSameYear, lightFormat } from 'date-fns';

type Time = Date | number | string;

/** The local day, as rows and file names have it: 2027-01-08. */
export function isoDay(time: Time): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function formatDay(time: Time): string {
  return format(time, 'd MMM yyyy');
}

export function formatMonth(time: Time): string {
  return format(time, 'MMMM yyyy');
}

/** When something happened, as briefly as a list row can say it. */
export function shortTime(time: Time, now: number): string {
  if (isSameDay(time, now)) {
    return format(time, 'HH:mm');
  }
  return isSameYear(time, now) ? format(time, 'd MMM') : formatDay(time);
}
