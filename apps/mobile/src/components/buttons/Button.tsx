/** The labelled button. A screen has one solid button at most. */
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../../theme/palette';
import { Glyph } from '../Glyph';
import { Text } from '../Text';
import { Springy } from './Springy';

const looks = {
  solid: { face: 'bg-accent', tone: 'on-accent' },
  tinted: { face: 'bg-accent-tint', tone: 'accent' },
  quiet: { face: 'bg-fill', tone: 'ink' },
  outlined: { face: 'border border-line', tone: 'ink' },
  bare: { face: '', tone: 'accent' },
  danger: { face: 'bg-danger', tone: 'page' },
} as const;
const disabledLook = { face: 'bg-fill', tone: 'ink-faint' } as const;

const heights = {
  small: 'min-h-11',
  regular: 'min-h-[52px]',
  large: 'min-h-14',
};

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  size?: keyof typeof heights;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Each of several quick taps counts. */
  repeats?: boolean;
  className?: string;
}

export const Button = memo(function Button({
  label,
  onPress,
  look = 'solid',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  repeats,
  className,
}: Props): ReactNode {
  const palette = usePalette();
  const { face, tone } = disabled ? disabledLook : looks[look];
  // A small button has no room to grow, so its spinner takes the label's place.
  const hidesLabel = busy && !icon && size === 'small';
  return (
    <Springy
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={repeats}
      onPress={onPress}
      className={className}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
          heights[size],
          look !== 'bare' && face,
        )}
      >
        {busy && (
          <ActivityIndicator
            aria-hidden
            color={palette[tone]}
            className={clsx(hidesLabel && 'absolute')}
          />
        )}
        {icon && !busy && <Glyph icon={icon} tone={tone} size={19} />}
        <Text
          variant={size === 'small' ? 'label' : 'subheading'}
          weight="bold"
          tone={tone}
          className={clsx('shrink text-center', hidesLabel && 'opacity-0')}
        >
          {label}
        </Text>
      </View>
    </Springy>
  );
});
