/** A large question above the cards that answer it. */
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Springy, Text } from '../../../components';

interface OptionsProps {
  heading: string;
  message: string;
  children: ReactNode;
}

export function Options({
  heading,
  message,
  children,
}: OptionsProps): ReactNode {
  return (
    <View className="gap-3 px-4 pb-2 pt-5">
      <Text role="heading" variant="title">
        {heading}
      </Text>
      <Text variant="prose" tone="ink-soft" className="mb-4">
        {message}
      </Text>
      {children}
    </View>
  );
}

interface OptionProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress: () => void;
}

export function Option({ icon, title, hint, onPress }: OptionProps): ReactNode {
  return (
    <Springy onPress={() => onPress()}>
      <View className="flex-row items-center gap-3 rounded-card border border-line bg-surface p-4">
        <View className="size-11 items-center justify-center rounded-control bg-fill">
          <Glyph icon={icon} />
        </View>
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text tone="ink-soft">{hint}</Text>
        </View>
        <Glyph icon={ChevronRight} tone="ink-faint" size={18} />
      </View>
    </Springy>
  );
}
