/** How the number of known words has grown over a chosen period. */
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Loaded, Segments, Text } from '../../../components';
import { useGrowth } from '../../../hooks/study/achievements';
import { useT } from '../../../i18n/wording';
import { formatDay } from '../../../lib/dates';
import { GrowthChart } from './GrowthChart';

const periods = [
  ['month', 30],
  ['quarter', 90],
  ['year', 365],
] as const;

export function Growth({ today }: { today: number }): ReactNode {
  const t = useT();
  const [span, setSpan] = useState<number>(periods[0][1]);
  return (
    <View className="gap-3 pb-2">
      <Segments
        label={t('achievements.growth.period')}
        options={periods.map(([name, value]) => ({
          value,
          label: t(`achievements.growth.periods.${name}`),
        }))}
        value={span}
        onChange={setSpan}
      />
      <Loaded query={useGrowth(today, span)}>
        {totals => <Period totals={totals} today={today} />}
      </Loaded>
    </View>
  );
}

function Period({
  totals,
  today,
}: {
  totals: number[];
  today: number;
}): ReactNode {
  const t = useT();
  const span = totals.length - 1;
  const ends = {
    first: totals[0],
    last: totals[span],
    date: formatDay(subDays(today, span)),
  };
  return (
    <View className="gap-1">
      <Text variant="label" tone="accent">
        {t('achievements.growth.gain', { count: ends.last - ends.first })}
      </Text>
      <GrowthChart
        label={t('achievements.growth.summary', ends)}
        totals={totals}
      />
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" tone="ink-faint">
          {t('achievements.growth.start', ends)}
        </Text>
        <Text variant="caption" tone="ink-faint">
          {t('achievements.growth.end', ends)}
        </Text>
      </View>
    </View>
  );
}
