/** Lays a month out in weeks that begin on Monday. */
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { studyDayOf } from './studyDay';

export const WEEK = 7;

export interface Cell {
  day: string;
  date: number;
  row: number;
  column: number;
  studied: boolean;
}

export function layOutMonth(month: Date, studied: ReadonlySet<string>): Cell[] {
  const start = startOfMonth(month);
  const blanks = getISODay(start) - 1;
  return eachDayOfInterval({ start, end: endOfMonth(month) }).map(
    (date, index) => {
      const { day } = studyDayOf(date);
      return {
        day,
        date: index + 1,
        row: Math.floor((blanks + index) / WEEK),
        column: (blanks + index) % WEEK,
        studied: studied.has(day),
      };
    },
  );
}

/** Studied days that stand side by side in one week, each run given by its first cell. */
export function findBands(
  cells: readonly Cell[],
): (Cell & { length: number })[] {
  const bands: (Cell & { length: number })[] = [];
  for (const cell of cells.filter(one => one.studied)) {
    const band = bands.at(-1);
    if (band?.row === cell.row && band.column + band.length === cell.column) {
      band.length++;
    } else {
      bands.push({ ...cell, length: 1 });
    }
  }
  return bands;
}
