/** Fitting a model's parts and corrections to the learner's text. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { locateCorrections } from '../src/ai/corrections';
import { alignParts } from '../src/ai/parts';

function align(sentence: string, texts: string[]) {
  const parts = texts.map(text => ({ text, reading: '', meaning: 'x' }));
  return alignParts(sentence, parts)?.map(part => part.text) ?? null;
}

test.each([
  ['猫が、いる。', '猫が|いる', '猫が、|いる。'],
  ['猫がいる。', '猫が|いる|。', '猫が|いる。'],
  ['彼は「はい」と', '彼は|はい|と', '彼は|「はい」|と'],
  ['ｶﾞｽは　３円', 'ガスは|3 円', 'ｶﾞｽは　|３円'],
  ['𠮟る', '𠮟|る', '𠮟|る'],
  ['♪……', '♪|…', '♪……'],
  ['猫がいる。', '猫が', null],
  ['猫がいる。', 'いる|猫が', null],
  ['猫がいる。', '猫か|いる', null],
  ['猫がいる。', '猫が|いる|よ', null],
])('%s answered as %s gives %s', (sentence, answered, parts) => {
  expect(align(sentence, answered.split('|'))).toEqual(
    parts?.split('|') ?? null,
  );
});

const someText = fc.string({ unit: fc.constantFrom(...'猫はがｶﾞ𠮟、「」 ３') });

test('any cut of a sentence spells it again', () => {
  fc.assert(
    fc.property(fc.array(someText), pieces => {
      const sentence = ['猫', ...pieces].join('');
      expect(align(sentence, ['猫', ...pieces])?.join('')).toBe(sentence);
    }),
    { seed: 8 },
  );
});

function locate(message: string, ...quotes: string[][]) {
  return locateCorrections(
    message,
    quotes.map(([before, original, corrected]) => ({
      before,
      original,
      corrected,
      reason: 'Because.',
    })),
  );
}

test.each([
  ['the one after its context', [['猫', 'は', 'が']], [4]],
  ['the only one, whatever the context', [['犬', '好き', '嫌い']], [5]],
  [
    'each of two alike',
    [
      ['', 'は', 'が'],
      ['', 'は', 'が'],
    ],
    [2, 4],
  ],
  [
    'them in order',
    [
      ['', '好き', ''],
      ['', '猫', '犬'],
    ],
    [3, 5],
  ],
  [
    'the first of two that overlap',
    [
      ['', '猫は', '猫が'],
      ['', 'は好き', 'が好き'],
    ],
    [3],
  ],
  [
    'nothing among several, when the context fits none',
    [['犬', 'は', 'が']],
    [],
  ],
  [
    'nothing that is not there',
    [
      ['', 'を', 'が'],
      ['', '', 'が'],
    ],
    [],
  ],
  ['nothing that changes nothing', [['', '好き', '好き']], []],
])('locates %s', (_name, quotes, offsets) => {
  expect(locate('𠮟は猫は好き', ...quotes).map(found => found.offset)).toEqual(
    offsets,
  );
});

test('corrections always quote the message and never overlap', () => {
  const short = someText.map(text => [...text].slice(0, 2).join(''));
  fc.assert(
    fc.property(
      someText,
      fc.array(fc.tuple(short, short, short)),
      (message, quotes) => {
        let end = 0;
        for (const { offset, original } of locate(message, ...quotes)) {
          expect(offset).toBeGreaterThanOrEqual(end);
          end = offset + original.length;
          expect(message.slice(offset, end)).toBe(original);
        }
      },
    ),
    { seed: 8, numRuns: 500 },
  );
});
