/** A thumb-sized button that shows only an icon. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Role } from '../theme/tokens';
import { Glyph } from './Glyph';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Role;
  fill?: Role;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  disabled,
  ...glyph
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:bg-fill',
        disabled && 'opacity-30',
      )}
    >
      <Glyph {...glyph} />
    </Pressable>
  );
}
