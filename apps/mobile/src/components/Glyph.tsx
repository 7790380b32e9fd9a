/** A Lucide icon in a role colour. Screen readers pass over it. */
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { usePalette } from '../theme/palette';
import type { Role } from '../theme/tokens';

interface Props {
  icon: LucideIcon;
  tone?: Role;
  fill?: Role;
  size?: number;
}

export const Glyph = memo(function Glyph({
  icon: Shape,
  tone = 'ink-soft',
  fill,
  size = 22,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Shape
      size={size}
      color={palette[tone]}
      fill={fill ? palette[fill] : 'none'}
    />
  );
});
