/** A tier as a row: earned, or still ahead with the progress towards it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Meter, Text } from '../../../components';
import { useText } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import type { Achievement, Tier } from '../../../lib/achievements/tiers';
import { formatDay } from '../../../lib/dates';
import { Medal } from './Medal';

export function NextTier({
  tier: { kind, goal },
  reached,
}: {
  tier: Tier;
  reached: number;
}): ReactNode {
  const t = useT();
  const label = t('achievements.next', {
    name: t(`achievements.names.${kind}`, { count: goal }),
  });
  return (
    <View className="flex-row items-center gap-3">
      <Medal kind={kind} earned={false} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-baseline gap-2">
          <Text
            variant="label"
            weight="medium"
            tone="ink-soft"
            className="flex-1"
          >
            {label}
          </Text>
          <Text variant="caption" tone="ink-faint">
            {t('achievements.progress', {
              reached: Math.min(reached, goal),
              goal,
            })}
          </Text>
        </View>
        <Meter label={label} share={reached / goal} />
      </View>
    </View>
  );
}

export function EarnedTier({ tier }: { tier: Tier & Achievement }): ReactNode {
  const t = useT();
  const { kind, goal, textIds, unlockedAt } = tier;
  const { data: onlyText } = useText(textIds.length === 1 ? textIds[0] : '');
  const details = [
    t('achievements.earned', { date: formatDay(unlockedAt) }),
    textIds.length > 1
      ? t('common.texts', { count: textIds.length })
      : onlyText?.title,
  ];
  return (
    <View accessible testID="earned" className="flex-row items-center gap-3">
      <Medal kind={kind} earned />
      <View className="flex-1">
        <Text variant="label">
          {t(`achievements.names.${kind}`, { count: goal })}
        </Text>
        <Text tone="ink-faint" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
