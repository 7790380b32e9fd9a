/** An icon over its label, in a bottom bar. Tabs are equally wide, and buttons equally far apart. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Glyph } from '../Glyph';
import { Text } from '../Text';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes it a tab rather than a button. */
  selected?: boolean;
}

export function BarButton({
  icon,
  label,
  onPress,
  selected,
}: Props): ReactNode {
  const tone = selected ? 'accent' : 'ink-faint';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 min-w-11 items-center justify-center gap-0.5 active:opacity-60',
        selected === undefined ? 'shrink grow' : 'flex-1',
      )}
    >
      <Glyph icon={icon} tone={tone} />
      <Text
        variant="micro"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}
