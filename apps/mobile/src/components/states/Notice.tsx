/** A message that stays in place beside what it concerns. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../buttons/Button';
import { Glyph } from '../Glyph';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const looks = {
  plain: { tint: 'bg-fill', tone: 'ink-soft' },
  warning: { tint: 'bg-amber-tint', tone: 'amber-ink' },
  error: { tint: 'bg-danger-tint', tone: 'danger' },
} as const;

interface Props {
  message: string;
  look?: keyof typeof looks;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  look = 'plain',
  icon = CircleAlert,
  action,
}: Props): ReactNode {
  const { tint, tone } = looks[look];
  useAnnouncement(look === 'plain' ? undefined : message);
  return (
    <View className={clsx('flex-row items-center rounded-control pl-3', tint)}>
      <Glyph icon={icon} tone={tone} size={18} />
      <Text
        role="alert"
        aria-live="polite"
        tone={tone}
        weight="medium"
        className="flex-1 py-3 pl-2 pr-3"
      >
        {message}
      </Text>
      {action && <Button look="bare" size="small" {...action} />}
    </View>
  );
}
