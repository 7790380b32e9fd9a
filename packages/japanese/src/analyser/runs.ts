/** Matches what the dictionary does not hold: punctuation, numerals, Latin letters and unknown words. */
import { noEnding } from '../conjugation/endings';
import { KANJI_NUMERALS } from '../numbers/numerals';
import { HIRAGANA, KANJI, KATAKANA } from '../text/script';
import type { TokenKind } from '../token';
import type { OnMatch } from './match';

export interface Run {
  name: string;
  kind: TokenKind;
  /** The characters that it can start with. */
  first: string;
  /** A pattern for what follows the first character. */
  rest?: string;
}

const KATAKANA_WORD = `${KATAKANA}ーヽヾ`;
const LATIN = 'A-Za-zÀ-ÖØ-öø-ž';
const STOPS = '。！？!?.…‥\\n';
const OPENING = '「『（(【〈《［\\[“〔';
const CLOSING = '」』）)】〉》］\\]”〕';
const SPACES = ' \\u3000\\t';
const JAPANESE = `${HIRAGANA}${KATAKANA}${KANJI}々〆`;
const NOT_SYMBOLS = `${JAPANESE}0-9〇${LATIN}${STOPS}${OPENING}${CLOSING}${SPACES}、,・`;
const startsKatakana = `(?<![${KATAKANA}][ーヽヾ]*.)`;
const startsKanji = `(?<![${KANJI}].)`;

/** A run's place in this list is its key in the lexicon. */
export const runs: Run[] = [
  { name: 'stop', kind: 'punctuation', first: STOPS },
  { name: 'space', kind: 'punctuation', first: SPACES, rest: `[${SPACES}]*` },
  // One character, where nothing else matches.
  { name: 'stray', kind: 'unmatched', first: '' },
  // Part of a compound that the dictionary lacks: the 攻 of 後攻.
  {
    name: 'loneKanji',
    kind: 'unmatched',
    first: `^\\0-\\u4dff${KANJI_NUMERALS}\\ua000-\\u{10ffff}`,
    // Not where it is plainly a word by itself, which its entry reads better: 沼・海と.
    rest: `(?:(?=[${KANJI}${HIRAGANA}])(?![とやのをがはにもで])|(?<=[${KANJI}${KATAKANA_WORD}${LATIN}0-9].))`,
  },
  // Proposed by `kanaNamesIn`, since trying a pattern at every hiragana would be slow.
  { name: 'kanaName', kind: 'unmatched', first: '' },
  { name: 'comma', kind: 'punctuation', first: '、,' },
  { name: 'dot', kind: 'punctuation', first: '・' },
  { name: 'opening', kind: 'punctuation', first: OPENING },
  { name: 'closing', kind: 'punctuation', first: CLOSING },
  {
    name: 'symbols',
    kind: 'punctuation',
    first: `^${NOT_SYMBOLS}`,
    rest: `[^${NOT_SYMBOLS}]{0,40}`,
  },
  // Words in other alphabets are not Japanese to be learnt, so they stay out of the figures.
  { name: 'latin', kind: 'punctuation', first: LATIN, rest: `[${LATIN}]*` },
  {
    name: 'digits',
    kind: 'numeral',
    first: '0-9',
    rest: '(?:[0-9十百千万億兆]|,(?=\\d{3})|\\.(?=\\d)){0,40}',
  },
  {
    name: 'number',
    kind: 'numeral',
    first: KANJI_NUMERALS,
    rest: `[${KANJI_NUMERALS}]{0,40}`,
  },
  {
    name: 'shortKatakana',
    kind: 'unmatched',
    first: KATAKANA,
    rest: `${startsKatakana}[${KATAKANA_WORD}]{0,4}(?![${KATAKANA_WORD}])`,
  },
  {
    name: 'longKatakana',
    kind: 'unmatched',
    first: KATAKANA,
    rest: `${startsKatakana}[${KATAKANA_WORD}]{5,}`,
  },
  {
    name: 'kanjiName',
    kind: 'unmatched',
    first: KANJI,
    rest: `${startsKanji}[${KANJI}々]{1,2}(?=さん|くん|ちゃん|さま|[君様氏])`,
  },
];

/** The edges of a phrase connect like a full stop. */
export const EDGE = 0;
export const SPACE = 1;
export const STRAY = 2;
export const LONE_KANJI = 3;
export const KANA_NAME = 4;

const matchers = runs.map(({ first, rest }, key) => ({
  key,
  first: new RegExp(`[${first}]`, 'u'),
  whole: rest ? new RegExp(`[${first}]${rest}`, 'uy') : undefined,
}));

/** The runs that each character seen so far can start. Most start none, which spares the patterns. */
const byFirstChar = new Map<number, typeof matchers>();

export function matchRuns(text: string, start: number, onMatch: OnMatch): void {
  const code = text.codePointAt(start) ?? 0;
  let possible = byFirstChar.get(code);
  if (!possible) {
    const char = String.fromCodePoint(code);
    possible = matchers.filter(({ first }) => first.test(char));
    byFirstChar.set(code, possible);
  }
  for (let i = 0; i < possible.length; i++) {
    const { key, whole } = possible[i];
    if (!whole) {
      onMatch(start + 1, key, noEnding, 0);
      continue;
    }
    whole.lastIndex = start;
    if (whole.test(text)) {
      onMatch(whole.lastIndex, key, noEnding, 0);
    }
  }
}

export function matchStray(
  text: string,
  start: number,
  onMatch: OnMatch,
): void {
  const isPair = (text.codePointAt(start) ?? 0) > 0xffff;
  onMatch(start + (isPair ? 2 : 1), STRAY, noEnding, 0);
}
