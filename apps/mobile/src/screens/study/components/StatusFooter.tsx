/** The foot of a word's or a kanji's page: its status, and when it is next due. */
import type { Status } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { Footer, StatusPicker, Text } from '../../../components';
import { useToday } from '../../../hooks/today';
import { useT } from '../../../i18n/wording';
import type { Card } from '../../../lib/review/card';
import { daysUntil } from '../../../lib/review/schedule';

interface Props {
  card: Card;
  onChange: (status: Status) => void;
}

export function StatusFooter({ card, onChange }: Props): ReactNode {
  const t = useT();
  const today = useToday();
  return (
    <Footer>
      {card.dueAt !== null && (
        <Text tone="ink-soft" className="text-center">
          {t('study.dueIn', { count: daysUntil(card.dueAt, today) })}
        </Text>
      )}
      <StatusPicker status={card.status} onChange={onChange} />
    </Footer>
  );
}
