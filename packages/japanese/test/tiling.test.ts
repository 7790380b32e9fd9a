/** Whatever the phrase and its hints, the tokens cover it exactly. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { furigana, type Token } from '../src';
import { analyser } from './builtAnalyser';

const pieces = [
  ...'食べ させ られ ない ている です 日本 東京 行っ 読ん テレビ ミル ﾃﾚ ﾋﾞ 👍🏽 CD'.split(
    ' ',
  ),
  ...'語人々一十〇1３,.はがをのしいてたんっーぁ〜ゝ力ッ・。「」 　\n\0ﾞ\u3099\u200b\ufe0f𠮟𩸽㍿aＡ',
  '\ud842',
  '\udf9f',
];
const phrases = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.string({
      unit: fc.constantFrom(...pieces),
      maxLength: 25,
      size: 'max',
    }),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const spans = fc.array(
  fc.record({
    offset: fc.nat(20),
    length: fc.nat(4),
    reading: fc.constantFrom('た', 'にほん', 'ア', 'ひと', ''),
  }),
);

function expectTiling(phrase: string, tokens: Token[]) {
  let at = 0;
  const misplaced = tokens.filter(({ offset, surface }) => {
    at += surface.length;
    return !surface || offset !== at - surface.length;
  });
  expect(misplaced).toEqual([]);
  expect(tokens.map(token => token.surface).join('')).toBe(phrase);
}

test('tokens tile any phrase, never part a surrogate pair, and furigana tiles each', () => {
  fc.assert(
    fc.property(phrases, phrase => {
      const tokens = analyser.analyse(phrase);
      expectTiling(phrase, tokens);
      const parts = tokens.flatMap(token =>
        furigana(token.surface, token.reading),
      );
      expect(parts.flatMap(part => [...part.text])).toEqual([...phrase]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('tokens tile under any ruby and choices', () => {
  fc.assert(
    fc.property(phrases, spans, spans, (phrase, ruby, chosen) => {
      const choices = chosen.map(({ offset, length, reading }) => ({
        surface: phrase.slice(offset, offset + length),
        lemma: '人',
        reading,
        offset: length % 2 ? offset : null,
      }));
      expectTiling(phrase, analyser.analyse(phrase, { ruby, choices }));
    }),
    { seed: 2, numRuns: 1500 },
  );
});

test('choosing any alternative gives that token', () => {
  fc.assert(
    fc.property(phrases, fc.nat(20), (phrase, spot) => {
      for (const {
        offset,
        surface,
        lemma,
        lemmaReading,
        kind,
      } of analyser.alternatives(phrase, spot)) {
        const tokens = analyser.analyse(phrase, {
          choices: [{ offset, surface, lemma, reading: lemmaReading }],
        });
        expect(tokens.find(token => token.offset === offset)).toMatchObject({
          surface,
          lemma,
          lemmaReading,
          kind,
        });
      }
    }),
    { seed: 3, numRuns: 400 },
  );
});

// A search that took quadratic time on these would run for hours.
test.each(['い', 'アーーー', '一', 'ｱ', '魑', 'られ', '猫がいて'])(
  'tokens tile 200,000 characters of %s',
  unit => {
    const phrase = unit.repeat(200_000 / unit.length);
    expectTiling(phrase, analyser.analyse(phrase));
  },
);
