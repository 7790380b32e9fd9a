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
  return (
    <View className="max-w-[36%] items-end gap-1">
      <CardBadge card={card} />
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

export function CardBadge({
  card: { status, dueAt },
}: Pick<ListedCard, 'card'>): ReactNode {
  const badge = status !== 'unknown' && <StatusBadge status={status} />;
  return dueAt === null ? badge : <UnlessDue dueAt={dueAt}>{badge}</UnlessDue>;
}

/** Apart, so that only a card with a date watches the clock. */
function UnlessDue({
  dueAt,
  children,
}: {
  dueAt: string;
  children: ReactNode;
}): ReactNode {
  const t = useT();
  return daysUntil(dueAt, useToday()) === 0 ? (
    <Badge label={t('study.dueNow')} tone="amber-ink" />
  ) : (
    children
  );
}
