/** Streaks, the calendar, and which achievements are shown. */
import { afterEach, expect, test, vi } from 'vitest';

import { findBands, layOutMonth } from '../../src/lib/achievements/calendar';
import {
  currentStreak,
  longestStreak,
} from '../../src/lib/achievements/streaks';
import { studyDayOf } from '../../src/lib/achievements/studyDay';
import { standingIn } from '../../src/lib/achievements/tiers';

afterEach(() => vi.unstubAllEnvs());

/** "05+9" is 5 March, nine hours ahead of UTC. */
const day = short => ({
  day: `2027-03-${short.slice(0, 2)}`,
  utcOffset: 60 * Number(short.slice(2)),
});
const days = list => list.split(' ').filter(Boolean).map(day);

test.each([
  ['nothing studied', '', '05', 0],
  ['studied today', '03 04 05', '05', 3],
  ['just past midnight', '03 04', '05', 2],
  ['a day missed', '02 03', '05', 0],
  ['begun again', '01 02 03 05', '05', 1],
  ['a day missed as the clocks go forward', '13-8 15-7', '15-7', 1],
  ['just landed in Tokyo', '02-8 03-8', '05+9', 2],
  ['studied on in Tokyo', '02-8 03-8 05+9', '05+9', 3],
  ['two days missed on the way', '02-8 03-8 06+9', '06+9', 1],
  ['flown back into yesterday', '04+9 05+9', '04-10', 2],
  ['a clock that once ran ahead', '04 05 30', '05', 2],
])('counts the streak: %s', (_, studied, today, length) => {
  expect(currentStreak(days(studied), day(today))).toBe(length);
});

test('counts local days through a year of clock changes', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  const year = Array.from({ length: 400 }, (_, at) =>
    studyDayOf(new Date(2027, 0, 1 + at, at % 2 ? 0 : 23, 30)),
  );
  expect(new Set(year.map(one => one.utcOffset))).toEqual(
    new Set([-180, -240]),
  );
  expect(longestStreak(year)).toBe(400);
});

test('breaks a band of studied days at the end of the week', () => {
  const studied = new Set(
    ['02', '03', '04', '06'].map(date => `2027-01-${date}`),
  );
  expect(findBands(layOutMonth(new Date(2027, 0, 20), studied))).toMatchObject([
    { row: 0, column: 5, length: 2 },
    { row: 1, column: 0, length: 1 },
    { row: 1, column: 2, length: 1 },
  ]);
});

test.each([
  [['a'], 'a', 0],
  [['a'], 'b', 1],
  [['a'], undefined, 1],
  [['a', 'b'], 'a', 1],
  [[], 'a', 1],
])(
  'an achievement of the texts %j, opened from %s, shows %i times',
  (textIds, openTextId, shown) => {
    const { earned, next } = standingIn(
      'words',
      [{ code: 'words-1', textIds }],
      openTextId,
    );
    expect(earned).toHaveLength(shown);
    expect(next.code).toBe('words-10');
  },
);
