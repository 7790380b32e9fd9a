/** A month's dates, with an amber band behind each run of studied days and a ring around today. */
import { Fragment, type ReactNode } from 'react';
import { Circle, Rect, Text as SvgText } from 'react-native-svg';

import { findBands, WEEK, type Cell } from '../../../lib/achievements/calendar';
import { usePalette } from '../../../theme/palette';
import { fonts, typeScale } from '../../../theme/tokens';
import { Drawing } from './Drawing';

const ROW_HEIGHT = 38;
const RADIUS = 16;
/** From the middle of a digit down to its baseline. */
const BASELINE = 5;

interface Props {
  label: string;
  cells: Cell[];
  today: string;
}

export function MonthGrid({ label, ...month }: Props): ReactNode {
  const weeks = month.cells[month.cells.length - 1].row + 1;
  return (
    <Drawing label={label} height={weeks * ROW_HEIGHT}>
      {width => <Dates {...month} step={width / WEEK} />}
    </Drawing>
  );
}

function Dates({
  cells,
  today,
  step,
}: Omit<Props, 'label'> & { step: number }): ReactNode {
  const palette = usePalette();
  const x = (cell: Cell): number => (cell.column + 0.5) * step;
  const y = (cell: Cell): number => (cell.row + 0.5) * ROW_HEIGHT;
  return (
    <>
      {findBands(cells).map(band => (
        <Rect
          key={band.day}
          x={x(band) - RADIUS}
          y={y(band) - RADIUS}
          width={(band.length - 1) * step + 2 * RADIUS}
          height={2 * RADIUS}
          rx={RADIUS}
          fill={palette['amber-tint']}
          stroke={palette['amber-line']}
          strokeWidth={0.75}
        />
      ))}
      {cells.map(cell => (
        <Fragment key={cell.day}>
          {cell.day === today && (
            <Circle
              cx={x(cell)}
              cy={y(cell)}
              r={RADIUS}
              fill="none"
              stroke={palette.ink}
              strokeWidth={1.5}
            />
          )}
          <SvgText
            x={x(cell)}
            y={y(cell) + BASELINE}
            textAnchor="middle"
            fontSize={typeScale.body.size}
            fontFamily={fonts[cell.studied ? 'ui-bold' : 'ui-regular']}
            fill={palette[cell.studied ? 'amber-ink' : 'ink-faint']}
          >
            {cell.date}
          </SvgText>
        </Fragment>
      ))}
    </>
  );
}
