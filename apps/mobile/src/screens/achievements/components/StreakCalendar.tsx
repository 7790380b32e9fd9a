/** A calendar of the days studied, a month at a time. */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subMonths } from 'date-fns/subMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import { layOutMonth, WEEK } from '../../../lib/achievements/calendar';
import type { StudyDay } from '../../../lib/achievements/streaks';
import { studyDayOf } from '../../../lib/achievements/studyDay';
import { formatMonth } from '../../../lib/dates';
import { MonthGrid } from './MonthGrid';

export function StreakCalendar({
  days,
  today,
}: {
  days: StudyDay[];
  today: number;
}): ReactNode {
  const t = useT();
  const [monthsAgo, setMonthsAgo] = useState(0);
  const shown = subMonths(today, monthsAgo);
  const month = formatMonth(shown);
  const cells = layOutMonth(shown, new Set(days.map(({ day }) => day)));
  const count = cells.filter(cell => cell.studied).length;

  return (
    <View>
      <View className="-mr-2.5 -mt-1 flex-row items-center">
        <Text variant="label" tone="ink-soft" className="flex-1">
          {month}
        </Text>
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t('achievements.calendar.previous')}
          disabled={!days.some(({ day }) => day < cells[0].day)}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <IconButton
          repeats
          icon={ChevronRight}
          label={t('achievements.calendar.next')}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {Array.from({ length: WEEK }, (_, column) => (
          <Text
            key={column}
            variant="micro"
            tone="ink-faint"
            className="flex-1 text-center"
          >
            {format(addDays(startOfISOWeek(today), column), 'EEEEEE')}
          </Text>
        ))}
      </View>
      <MonthGrid
        label={t('achievements.calendar.summary', { count, month })}
        cells={cells}
        today={studyDayOf(today).day}
      />
    </View>
  );
}
