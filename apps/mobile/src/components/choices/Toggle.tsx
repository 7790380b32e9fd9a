/** The system's switch in our colours. */
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '../../theme/palette';
import { palettes } from '../../theme/tokens';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const thumb = {
  thumbColor: palettes.light.page,
  activeThumbColor: palettes.light.page,
};

export function Toggle({ label, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ false: palette['line-strong'], true: palette.accent }}
      {...thumb}
    />
  );
}
