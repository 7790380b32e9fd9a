/** A rising total, drawn as a line from its first value to its last. */
import type { ReactNode } from 'react';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '../../../theme/palette';
import { Drawing } from './Drawing';

const HEIGHT = 120;
const DOT = 4;
/** The least rise that fills the height, so that one word does not look like a leap. */
const LEAST_RISE = 10;

export function GrowthChart({
  label,
  totals,
}: {
  label: string;
  totals: number[];
}): ReactNode {
  return (
    <Drawing label={label} height={HEIGHT}>
      {width => <Curve totals={totals} right={width - DOT} />}
    </Drawing>
  );
}

function Curve({
  totals,
  right,
}: {
  totals: number[];
  right: number;
}): ReactNode {
  const palette = usePalette();
  const span = totals.length - 1;
  const rise = Math.max(LEAST_RISE, totals[span] - totals[0]);
  const floor = HEIGHT - DOT;
  const y = (total: number): number =>
    floor - ((total - totals[0]) / rise) * (floor - DOT);
  const points = totals
    .map((total, day) => `${(day / span) * right},${y(total)}`)
    .join(' ');
  return (
    <>
      <Polygon
        points={`${points} ${right},${floor}`}
        fill={palette['accent-tint']}
      />
      <Line x1={0} x2={right} y1={floor} y2={floor} stroke={palette.line} />
      <Polyline
        points={points}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={right} cy={y(totals[span])} r={DOT} fill={palette.accent} />
    </>
  );
}
