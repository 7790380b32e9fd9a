/** Line breaks, furigana and the reading position. */
import { describe, expect, test } from 'vitest';

import { comprehension } from '../../src/lib/reading/comprehension';
import { lineUnits, pieceText } from '../../src/lib/reading/lineUnits';
import { afterScroll } from '../../src/lib/reading/readingPlace';
import { rubySpans } from '../../src/lib/reading/rubySpans';
import { fillGaps } from '../../src/lib/reading/shownToken';
import { sliderStops } from '../../src/lib/reading/sliderStops';

function units(content) {
  const words = [...content.matchAll(/\p{L}+/gu)].map(match => ({
    offset: match.index,
    surface: match[0],
    reading: '',
    kind: 'word',
  }));
  return lineUnits(fillGaps(content, words)).map(unit =>
    unit.map(pieceText).join(''),
  );
}

describe('line breaks', () => {
  test.each([
    ['「はい」「いいえ」。', ['「はい」', '「いいえ」。']],
    ['猫、犬……！', ['猫、', '犬……！']],
    ['スーパーデラックスショー。', ['スーパー', 'デラッ', 'クスショー。']],
    ['猫\n犬', ['猫', '', '犬']],
    ['👩‍👧猫', ['👩‍👧', '猫']],
  ])('%j may break only between %j', (content, expected) => {
    expect(units(content)).toEqual(expected);
  });
});

test('lets a long word break, but never under its reading', () => {
  const token = {
    offset: 0,
    kind: 'word',
    surface: '国際連合本部させられていました',
    reading: 'こくさいれんごうほんぶさせられていました',
  };
  expect(lineUnits([token]).flat().map(pieceText)).toEqual([
    '国際連合本部',
    'させら',
    'れてい',
    'ました',
  ]);
});

test('lets a long reading overhang kana but not kanji', () => {
  const [span] = rubySpans(
    { offset: 1, surface: '私', reading: 'わたし' },
    0,
    1,
    '今私は',
  );
  expect(span).toEqual({ text: '私', reading: 'わたし', overhang: [0, 0.25] });
});

test.each([
  [1, 3, 33.3],
  [2, 3, 66.7],
  [1, 16, 6.3],
  [0, 0, null],
])('%i of %i words known is a comprehension of %s', (known, all, expected) => {
  expect(comprehension(known, all)).toBe(expected);
});

test.each([
  [2, 2],
  [301, 301],
  [302, 301],
  [7313, 301],
])(
  'the slider over %i phrases rests at %i of them, from the first to the last',
  (phraseCount, stopCount) => {
    const { last, phraseAt, nearestTo } = sliderStops(phraseCount);
    const stops = [...Array(last + 1).keys()];
    const phrases = stops.map(phraseAt);
    expect(new Set(phrases).size).toBe(stopCount);
    expect([phrases[0], phrases[last]]).toEqual([0, phraseCount - 1]);
    expect(phrases.map(nearestTo)).toEqual(stops);
  },
);

describe('the reading position', () => {
  const stageAfter = (lookingUp, ...firsts) =>
    firsts.reduce((visit, first) => afterScroll(visit, first, first + 5), {
      anchor: 100,
      lookingUp,
      stage: 'arriving',
    }).stage;

  test('is not moved by opening', () =>
    expect(stageAfter(false, 0, 97, 100)).toBe('arrived'));
  test('is moved by scrolling on', () =>
    expect(stageAfter(false, 100, 101)).toBe('reading'));
  test('is not moved by looking around a bookmark', () =>
    expect(stageAfter(true, 100, 60, 105)).toBe('arrived'));
  test('is moved by reading on from a bookmark', () =>
    expect(stageAfter(true, 100, 120)).toBe('reading'));
});
