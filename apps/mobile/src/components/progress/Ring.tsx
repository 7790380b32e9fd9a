/** A share drawn as an arc around whatever it is given. */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { framed } from '../../react/framed';
import { usePalette } from '../../theme/palette';
import type { Role } from '../../theme/tokens';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  stroke?: number;
  tone?: Role;
  /** What a screen reader says in place of its content. */
  label?: string;
  children?: ReactNode;
}

const Canvas = framed(Svg);
const Track = memo(Circle);

export function Ring({
  share,
  size,
  stroke = 3.5,
  tone = 'accent',
  label,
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
      role={label ? 'img' : undefined}
      aria-label={label}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Canvas aria-hidden width={size} height={size} style={styles.behind}>
        <Track {...circle} stroke={palette.line} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={palette[tone]}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Canvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute' } });
