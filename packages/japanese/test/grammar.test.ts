/** Finding grammar patterns, and passing over their look-alikes. */
import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dictionaryPaths } from '../../../tools/dictionary/ensureDictionary';
import { findPatterns, loadAnalyser } from '../src';
import { grammarTable } from '../src/grammar/table/grammarTable';
import { grammarCases } from './grammarCases';

const analyser = loadAnalyser(readFileSync(dictionaryPaths.lexicon));

function namesIn(sentence: string) {
  return findPatterns(analyser.analyse(sentence)).map(({ name }) => name);
}

/** The tokens of a sentence that is cut exactly at its bars. */
function cutAt(barred: string) {
  const sentence = barred.replaceAll('|', '');
  let offset = 0;
  return barred.split('|').map(surface => {
    const token = analyser
      .alternatives(sentence, offset)
      .find(found => found.offset === offset && found.surface === surface);
    expect(token, `${surface} as one token`).toBeDefined();
    offset += surface.length;
    return token!;
  });
}

test('every pattern has its own name and its own cases', () => {
  const names = grammarTable.map(([name]) => name);
  expect(new Set(names).size).toBe(names.length);
  expect(grammarCases.map(({ name }) => name)).toEqual(names);
});

test.each(grammarCases)('$name', ({ name, having, lacking }) => {
  expect(having).not.toEqual([]);
  for (const sentence of having) {
    expect(namesIn(sentence), sentence).toContain(name);
  }
  for (const sentence of lacking) {
    expect(namesIn(sentence), sentence).not.toContain(name);
  }
});

test.each([
  ['〜たことがある', '見た|ことがある', '見た|こと|が|ある'],
  ['〜ことができる', '泳ぐ|ことができます', '泳ぐ|こと|が|できます'],
  ['〜ようになる', '泳ぐ|ようになった', '泳ぐ|よう|に|なった'],
  ['〜かもしれない', '雨|かもしれません', '雨|か|も|しれません'],
  ['〜わけではない', '高い|わけではない', '高い|わけ|で|は|ない'],
  ['〜ほうがいい', '寝た|ほうがいい', '寝た|ほう|が|いい'],
  ['〜に違いない', '雨|に|違いない', '雨|に|違い|ない'],
  ['〜について', '猫|について', '猫|に|ついて'],
  ['〜てくる', '持ってきた', '持って|きた'],
  ['〜すぎる', '食べすぎた', '食べ|すぎた'],
])('%s is found in %s and in %s', (name, ...cuts) => {
  for (const cut of cuts) {
    expect(findPatterns(cutAt(cut)).map(found => found.name)).toContain(name);
  }
});

test('a pattern hides those within it, and the rest come in order', () => {
  expect(namesIn('私は薬を飲まなければならない。')).toEqual([
    'は (topic)',
    'を (object)',
    '〜なければならない',
  ]);
  expect(findPatterns(analyser.analyse('忘れてしまいました。'))).toMatchObject([
    { name: '〜てしまう', surface: '忘れてしまいました' },
    { name: '〜ました' },
  ]);
});

test('a pattern is found across the spaces of a text for beginners', () => {
  expect(namesIn('日本へ　行った　ことが　あります。')).toContain(
    '〜たことがある',
  );
});

test('whatever is found is a stretch of the sentence, named once', () => {
  const pieces = grammarCases.flatMap(({ having }) =>
    having[0].match(/.{1,3}/gu)!,
  );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...pieces, '𠮟', 'a', '「')),
      parts => {
        const sentence = parts.join('');
        const found = findPatterns(analyser.analyse(sentence));
        expect(new Set(found.map(({ name }) => name)).size).toBe(found.length);
        for (const { surface } of found) {
          expect(surface).not.toBe('');
          expect(sentence).toContain(surface);
        }
      },
    ),
    { seed: 8, numRuns: 200 },
  );
});
