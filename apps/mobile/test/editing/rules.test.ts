/** The editor's times, shifts, limits and undo. */
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  record,
  redo,
  startHistory,
  undo,
} from '../../src/lib/editing/history';
import {
  draftProblem,
  phraseLimit,
  phraseProblem,
} from '../../src/lib/editing/problems';
import { formatExactTime, parseTime } from '../../src/lib/editing/timeText';
import {
  firstShiftedOut,
  shiftTimings,
  shownTime,
  typeTime,
} from '../../src/lib/editing/timings';
import { rewordPhrase } from '../../src/lib/editing/wording';
import { draftOf, spansOf } from './support';

describe('a typed time', () => {
  test.each([
    ['0', 0],
    ['.5', 500],
    ['65.25', 65_250],
    ['1.0049', 1005],
    [' 1:05.25 ', 65_250],
    ['１：０５。２５', 65_250],
    ['90:00', 5_400_000],
    ['01:02:03,004', 3_723_004],
    ...[
      '',
      '.',
      '-1',
      '1:60',
      '1:',
      ':5',
      '1e3',
      '1:2:3:4',
      '1.2.3',
      '9'.repeat(20),
    ].map(typed => [typed, null]),
  ])('"%s" is %s', (typed, ms) => {
    expect(parseTime(typed)).toBe(ms);
  });

  test('reads back whatever the editor shows', () => {
    fc.assert(
      fc.property(
        fc.nat(100 * 3_600_000),
        ms => parseTime(formatExactTime(ms)) === ms,
      ),
      { seed: 11 },
    );
  });

  test.each([
    ['1', '2', null],
    ['', ' ', null],
    ['1', '', 'halfTimed'],
    ['2', '2', 'backwards'],
    ['3', '2', 'backwards'],
    ['soon', '', 'unreadableTime'],
  ])('from "%s" to "%s" has the problem %s', (start, end, problem) => {
    const draft = typeTime(
      typeTime(draftOf({}), 0, 'startMs', start),
      0,
      'endMs',
      end,
    );
    expect(phraseProblem(draft.phrases[0], 300)).toBe(problem);
  });

  test('is kept as typed until it can be read', () => {
    const bad = typeTime(draftOf({}), 0, 'endMs', '1:7x');
    expect(shownTime(bad.phrases[0], 'endMs')).toBe('1:7x');
    expect(
      shownTime(typeTime(bad, 0, 'endMs', '1:7').phrases[0], 'endMs'),
    ).toBe('1:07.000');
  });
});

describe('shifting', () => {
  const draft = draftOf(
    { startMs: 400, endMs: 2000 },
    {},
    { startMs: 3000, endMs: 4000 },
  );

  test.each([
    [0, 500, [900, 2500], [3500, 4500]],
    [1, -500, [400, 2000], [2500, 3500]],
    [0, -1000, [0, 1000], [2000, 3000]],
  ])(
    'from index %i by %i ms passes over untimed phrases',
    (fromIndex, byMs, first, last) => {
      expect(spansOf(shiftTimings(draft, { fromIndex, byMs }))).toEqual([
        first,
        [null, null],
        last,
      ]);
    },
  );

  test.each([
    [0, -1999, -1],
    [0, -2000, 0],
    [1, -4000, 2],
  ])('from index %i by %i ms would lose phrase %i', (fromIndex, byMs, lost) => {
    expect(firstShiftedOut(draft.phrases, { fromIndex, byMs })).toBe(lost);
  });
});

describe('limits', () => {
  test('allows 200,000 code points and no more', () => {
    const full = draftOf(...Array(2000).fill({ content: '𠮟'.repeat(100) }));
    expect(draftProblem(full, 300)).toBeNull();
    expect(draftProblem(rewordPhrase(full, 7, '𠮟'.repeat(101)), 300)).toEqual({
      reason: 'textTooLong',
    });
  });

  test('refuses a text with nothing left', () => {
    expect(draftProblem(rewordPhrase(draftOf({}), 0, '　'), 300)).toEqual({
      reason: 'noText',
    });
  });

  test('names an overlong phrase, unless the text came with one as long', () => {
    const short = draftOf({}, {});
    const long = rewordPhrase(short, 1, 'あ'.repeat(301));
    expect(draftProblem(long, phraseLimit(short.phrases))).toEqual({
      reason: 'phrase',
      index: 1,
    });
    expect(draftProblem(long, phraseLimit(long.phrases))).toBeNull();
  });
});

describe('history', () => {
  const typed = ['ね', 'ねこ', '猫'].reduce(
    (history, text) => record(history, text, 'field'),
    startHistory(''),
  );

  test('undoes and redoes a run of typing as one step', () => {
    const history = record(typed, '猫。');
    expect(undo(history).present).toBe('猫');
    expect(undo(undo(history))).toMatchObject({ past: [], present: '' });
    expect(redo(undo(undo(history))).present).toBe('猫');
  });

  test('starts a new step after an undo, and forgets what was undone', () => {
    expect(record(undo(record(typed, '猫。')), '犬', 'field')).toMatchObject({
      past: ['', '猫'],
      future: [],
    });
  });
});
