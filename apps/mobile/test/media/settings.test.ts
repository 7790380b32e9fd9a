/** The rules of the phrase range. */
import { expect, test } from 'vitest';

import { formatMediaTime } from '../../src/lib/media/time';
import {
  cuesInRange,
  fitRange,
  rangeProblem,
} from '../../src/lib/training/settings';

const cues = [0, 1, 2, 4].map(index => ({ index, startMs: 0, endMs: 1 }));

test.each([
  [1, 5, null],
  [3, 3, null],
  [4, 3, 'backwards'],
  [0, 3, 'outside'],
  [3, 6, 'outside'],
  [1.5, 3, 'outside'],
  [NaN, 3, 'outside'],
  [4, 4, 'untimed'],
])(
  'the range %d–%d of five phrases has the problem %s',
  (start, end, problem) => {
    expect(rangeProblem({ start, end }, 5, cues)).toBe(problem);
  },
);

test('a range counts from 1, includes its end and passes over untimed phrases', () => {
  expect(cuesInRange(cues, { start: 3, end: 5 }).map(cue => cue.index)).toEqual(
    [2, 4],
  );
});

test('a remembered range fits a text that has become shorter', () => {
  expect(fitRange({ start: 3, end: 9 }, 5)).toEqual({ start: 3, end: 5 });
  expect(fitRange({ start: 7, end: 9 }, 5)).toEqual({ start: 1, end: 5 });
});

test('times read as a player shows them', () => {
  expect([0, 65_900, 7_265_000].map(formatMediaTime)).toEqual([
    '0:00',
    '1:05',
    '2:01:05',
  ]);
});
