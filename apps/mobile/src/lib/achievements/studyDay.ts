/** The local calendar day of a moment, as it is stored. */
import { isoDay } from '../dates';
import type { StudyDay } from './streaks';

export function studyDayOf(time: Date | number): StudyDay {
  return {
    day: isoDay(time),
    utcOffset: 0 - new Date(time).getTimezoneOffset(),
  };
}
