/** The right end of a row: how often the word or kanji was seen, under its status unless that is unknown. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, StatusBadge, Text } from '../../../components';
import type { ListedCard } from '../../../hooks/study/vocabulary';
import { useToday } from '../../../hooks/today';
import { useT } from '../../../i18n/wording';
import { daysUntil } from '../../../lib/review/schedule';

interface Props {
  listed: ListedCard;
  /** Where it was seen. */
  place?: string;
}

export function CardStanding({
  listed: { card, count },
  place,
}: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const isDue = card.dueAt !== null && daysUntil(card.dueAt, today) === 0;
  return (
    <View className="max-w-[36%] items-end gap-1">
      {isDue && <Badge label={t('study.dueNow')} tone="amber-ink" />}
      {!isDue && card.status !== 'unknown' && (
        <StatusBadge status={card.status} />
      )}
      {count > 0 && (
        <Text variant="caption" tone="ink-faint" numberOfLines={1}>
          {place
            ? t('study.timesIn', { count, place })
            : t('study.timesInBrief', { count })}
        </Text>
      )}
    </View>
  );
}
