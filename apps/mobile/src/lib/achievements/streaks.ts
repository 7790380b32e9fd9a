/** Streaks. They count calendar dates, not hours, so daylight saving cannot break one. */
import type { Payload } from '@surayomi/contract';
import { millisecondsInDay } from 'date-fns/constants';

export type StudyDay = Payload<'studyDays'>;

/** More than any clock change, so the learner must have travelled. */
const LONG_JOURNEY_MINUTES = 180;

function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / millisecondsInDay;
}

/** Monday night in Los Angeles is one flight away from Wednesday morning in Tokyo. */
function carriesOn(last: StudyDay, next: StudyDay): boolean {
  const flewAhead = next.utcOffset - last.utcOffset >= LONG_JOURNEY_MINUTES;
  return daysBetween(last.day, next.day) <= (flewAhead ? 2 : 1);
}

/** Splits days, the earliest first, into unbroken runs. */
export function findStreaks(days: readonly StudyDay[]): StudyDay[][] {
  const streaks: StudyDay[][] = [];
  days.forEach((day, index) => {
    if (index === 0 || !carriesOn(days[index - 1], day)) {
      streaks.push([]);
    }
    streaks[streaks.length - 1].push(day);
  });
  return streaks;
}

export function longestStreak(days: readonly StudyDay[]): number {
  return Math.max(0, ...findStreaks(days).map(streak => streak.length));
}

/** The streak that studying today would carry on, or has. */
export function currentStreak(
  days: readonly StudyDay[],
  today: StudyDay,
): number {
  // Tomorrow may have been studied before flying back. Anything later came from a wrong clock.
  const lived = days.filter(({ day }) => daysBetween(today.day, day) <= 1);
  const streak = findStreaks(lived).at(-1) ?? [];
  const last = streak.at(-1);
  return last && carriesOn(last, today) ? streak.length : 0;
}
