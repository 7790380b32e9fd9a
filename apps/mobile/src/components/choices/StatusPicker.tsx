/** How the status of a word or kanji is shown and changed. */
import { statuses, type Status } from '@surayomi/contract';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useT } from '../../i18n/wording';
import { Text } from '../Text';
import { Badge } from './Chip';

const looks = {
  unknown: { face: 'border-info bg-info-tint', tone: 'info' },
  learning: { face: 'border-amber-line bg-amber-tint', tone: 'amber-ink' },
  known: { face: 'border-accent bg-accent-tint', tone: 'accent' },
} as const;

interface Props {
  status: Status;
  onChange: (status: Status) => void;
}

export function StatusPicker({ status: current, onChange }: Props): ReactNode {
  const t = useT();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.statusLabel')}
      className="flex-row gap-2"
    >
      {statuses.map(status => (
        <Option
          key={status}
          status={status}
          chosen={status === current}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const Option = memo(function Option({
  status,
  chosen,
  onChange,
}: Props & { chosen: boolean }): ReactNode {
  const t = useT();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(status)}
      className={clsx(
        'min-h-12 flex-1 items-center justify-center rounded-control border-[1.5px] active:opacity-60',
        chosen ? looks[status].face : 'border-line',
      )}
    >
      <Text variant="label" tone={chosen ? looks[status].tone : 'ink-soft'}>
        {t(`common.status.${status}`)}
      </Text>
    </Pressable>
  );
});

export const StatusBadge = memo(function StatusBadge({
  status,
}: {
  status: Status;
}): ReactNode {
  const t = useT();
  return (
    <Badge label={t(`common.status.${status}`)} tone={looks[status].tone} />
  );
});
