/** Times as the editor shows them and as people type them. */
import { formatMediaTime } from '../media/time';

/** To the millisecond: 1:05.250. */
export function formatExactTime(ms: number): string {
  return `${formatMediaTime(ms)}.${`${ms % 1000}`.padStart(3, '0')}`;
}

/** A Japanese keyboard gives 。 for the point, and subtitle files have a comma. */
const typedTime = /^(?=.*\d)(\d{1,5}(?::[0-5]?\d){0,2})?(?:[.,。、](\d*))?$/;

/** Reads 65.25, 1:05.25 or 0:01:05,250, in either width. Null for anything else. */
export function parseTime(typed: string): number | null {
  const match = typedTime.exec(typed.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const [, whole = '0', fraction = ''] = match;
  const seconds = whole
    .split(':')
    .reduce((total, part) => total * 60 + Number(part), 0);
  return seconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
}
