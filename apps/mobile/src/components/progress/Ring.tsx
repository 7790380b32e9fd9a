/** A share drawn as an arc around whatever it is given. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/palette';
import type { Role } from '../../theme/tokens';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  stroke?: number;
  tone?: Role;
  children?: ReactNode;
}

export function Ring({
  share,
  size,
  stroke = 3.5,
  tone = 'accent',
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.line} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={[share * length, length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
