/** A thumb-sized button that shows only an icon. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Role } from '../../theme/tokens';
import { guarded } from '../DoubleTapGuard';
import { Glyph } from '../Glyph';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Role;
  fill?: Role;
  disabled?: boolean;
  /** Each of several quick taps counts. */
  repeats?: boolean;
}

export const IconButton = memo(function IconButton({
  label,
  onPress,
  disabled,
  repeats,
  ...glyph
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={repeats ? () => onPress() : guarded(onPress)}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:bg-fill',
        disabled && 'opacity-30',
      )}
    >
      <Glyph {...glyph} />
    </Pressable>
  );
});
