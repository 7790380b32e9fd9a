/** Says why there is nothing to show, and what to do next. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../buttons/Button';
import { Glyph } from '../Glyph';
import { Text } from '../Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-fill">
        <Glyph icon={icon} tone="ink-faint" size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="ink-soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-40" {...action} />}
    </View>
  );
}
