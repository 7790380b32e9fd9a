/** The local calendar day of a moment, as it is stored. */
import { lightFormat } from 'date-fns/lightFormat';

import type { StudyDay } from './streaks';

export function studyDayOf(time: Date | number): StudyDay {
  return {
    day: lightFormat(time, 'yyyy-MM-dd'),
    utcOffset: 0 - new Date(time).getTimezoneOffset(),
  };
}
