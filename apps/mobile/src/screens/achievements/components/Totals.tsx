/** The three figures at a glance, and whether today counts yet. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import { kinds, type Kind } from '../../../lib/achievements/tiers';
import { Medal } from './Medal';

interface Props {
  figures: Record<Kind, number>;
  studiedToday: boolean;
}

export function Totals({ figures, studiedToday }: Props): ReactNode {
  const t = useT();
  const nudge = figures.streak > 0 ? 'atRisk' : 'none';
  return (
    <View className="gap-4 px-4 pb-5 pt-2">
      <View className="flex-row gap-2">
        {kinds.map(kind => (
          <View
            key={kind}
            accessible
            testID={`total-${kind}`}
            className="flex-1 items-center"
          >
            <Medal kind={kind} earned={figures[kind] > 0} />
            <Text
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="mt-1.5"
            >
              {t('achievements.figure', { count: figures[kind] })}
            </Text>
            <Text variant="caption" tone="ink-soft" className="text-center">
              {t(`achievements.units.${kind}`, { count: figures[kind] })}
            </Text>
          </View>
        ))}
      </View>
      <Text tone="ink-soft" className="text-center">
        {t(`achievements.streak.${studiedToday ? 'kept' : nudge}`)}
      </Text>
    </View>
  );
}
