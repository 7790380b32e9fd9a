/** Pills: a Chip filters or picks, and a Badge only labels. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Glyph } from '../Glyph';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  /** A part of the label, shown in its place where room is short. */
  brief?: string;
  onPress: () => void;
  /** Makes the chip a switch rather than a button. */
  selected?: boolean;
  trailingIcon?: LucideIcon;
}

export const Chip = memo(function Chip({
  label,
  brief,
  onPress,
  selected,
  trailingIcon,
}: ChipProps): ReactNode {
  const tone = selected ? 'page' : 'ink-soft';
  const pill = clsx(
    'max-w-56 rounded-full px-3 py-2',
    selected ? 'bg-ink' : 'bg-fill',
  );
  const text = (
    <Text
      variant="footnote"
      tone={tone}
      numberOfLines={1}
      className={clsx('shrink text-center', !trailingIcon && pill)}
    >
      {brief ?? label}
    </Text>
  );
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={brief && label}
      aria-checked={selected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      {trailingIcon ? (
        <View className={clsx('flex-row items-center gap-1', pill)}>
          {text}
          <Glyph icon={trailingIcon} tone={tone} size={14} />
        </View>
      ) : (
        text
      )}
    </Pressable>
  );
});

/** A line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

const badgeTints = {
  'ink-soft': 'bg-fill',
  accent: 'bg-accent-tint',
  'amber-ink': 'bg-amber-tint',
  info: 'bg-info-tint',
  danger: 'bg-danger-tint',
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof badgeTints;
}

export const Badge = memo(function Badge({
  label,
  tone = 'ink-soft',
}: BadgeProps): ReactNode {
  return (
    <Text
      variant="caption"
      weight="bold"
      tone={tone}
      numberOfLines={1}
      className={clsx('shrink rounded-full px-2 py-0.5', badgeTints[tone])}
    >
      {label}
    </Text>
  );
});
