/** Reading SRT cues, sound and broken. */
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readCueText } from '../../src/lib/importing/cueText';
import { readSrtCues } from '../../src/lib/importing/srt';
import { cleanText } from '../../src/lib/text/clean';

const first = '00:00:01,000 --> 00:00:02,000';
const second = '00:00:03,000 --> 00:00:04,000';
const contents = (source: string) =>
  [...readSrtCues(source)].map(cue => cue?.content ?? null);

test.each([
  ['00:00:01.500 --> 00:00:02.250', 1500, 2250],
  ['0:0:1,5 --> 0:0:2,25', 1500, 2250],
  ['00:00:01 --> 00:00:02', 1000, 2000],
  ['00:00:01:500-->00:00:02:250', 1500, 2250],
  ['00:00:01,5009 -> 00:00:02,250 X1:40 X2:600 Y1:20 Y2:50', 1500, 2250],
  ['7 01:02:03,004 --> 100:00:00,000', 3_723_004, 360_000_000],
])('reads the timing %s', (timing, startMs, endMs) => {
  expect([...readSrtCues(`${timing}\nはい`)]).toEqual([
    { content: 'はい', startMs, endMs, ruby: [] },
  ]);
});

test.each([
  ['no indexes', `${first}\nあ\n\n${second}\nい`, ['あ', 'い']],
  ['no blank lines', `1\n${first}\nあ\n2\n${second}\nい`, ['あ', 'い']],
  ['neither, and a number as text', `${first}\n3\n${second}\n2`, ['3', '2']],
  [
    'a number as the last line',
    `1\n${first}\nあ\n5\n\n${second}\nい`,
    ['あ\n5', 'い'],
  ],
  [
    'double spacing',
    `1\n\n${first}\n\n10\n\n2\n\n${second}\n\nい\n\nう`,
    ['10', 'い\nう'],
  ],
  ['a heading', `第一話\n\n1\n${first}\nあ`, ['あ']],
  [
    'an arrow and a time as text',
    `1\n${first}\n東京 --> 大阪\n10:30`,
    ['東京 --> 大阪\n10:30'],
  ],
  ['a file that was cut short', `1\n${first}\nあ\n\n2\n00:00:0`, ['あ', null]],
  [
    'a cue of styling alone',
    `1\n${first}\n<i></i>\n2\n${second}\nい`,
    [null, 'い'],
  ],
])('copes with %s', (_, source, expected) => {
  expect(contents(source)).toEqual(expected);
});

test.each([
  ['{\\an8}<font color="#ff0"><I>朝だ</I></font>', '朝だ', []],
  ['<その夜> &lt;i&gt; &amp;&#x3042;&lrm;', '<その夜> <i> &あ', []],
  ['上\\N下<br/>横', '上\n下\n横', []],
  ['（母）早く帰(かえ)って', '（母）早く帰って', [[5, 1, 'かえ']]],
  [
    '<i>𠮟</i>（しか）る本気（マジ）',
    '𠮟る本気',
    [
      [0, 2, 'しか'],
      [3, 2, 'マジ'],
    ],
  ],
  ['そう（ためいき）母(笑)', 'そう（ためいき）母(笑)', []],
  ['毎朝本(ほん)を', '毎朝本を', [[2, 1, 'ほん']]],
  [
    'お<ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp><rb>字</rb><rt>じ</rt></ruby>だ',
    'お漢字だ',
    [
      [1, 1, 'かん'],
      [2, 1, 'じ'],
    ],
  ],
])('reads the text %s', (line, content, ruby) => {
  expect(readCueText([line])).toEqual({
    content,
    ruby: ruby.map(([offset, length, reading]) => ({
      offset,
      length,
      reading,
    })),
  });
});

describe('for any file', () => {
  const seeded = { seed: 4, numRuns: 300 };
  const stamp = (ms: number) =>
    new Date(ms).toISOString().slice(11, 23).replace('.', ',');
  const line = fc.string({
    unit: fc.constantFrom(...'あア猫𠮟。「」♪＜a7:'),
    minLength: 1,
    maxLength: 6,
  });
  const cue = fc.record({
    startMs: fc.nat(36_000_000),
    lasts: fc.integer({ min: 1, max: 9000 }),
    content: fc
      .array(line, { minLength: 1, maxLength: 3 })
      .map(lines => lines.join('\n')),
    index: fc.nat(999),
    numbered: fc.boolean(),
    damage: fc.option(fc.nat(5), { freq: 2 }),
  });

  test('a good cue is never altered, and each broken one is counted', () => {
    const property = fc.property(fc.array(cue), cues => {
      const blocks = cues.map(({ startMs, lasts, content, ...shape }) => {
        const [start, end] = [stamp(startMs), stamp(startMs + lasts)];
        const broken = [
          `${end} --> ${start}\n${content}`,
          `00:xx:00,000 --> ${end}\n${content}`,
          `${start} ${end}\n${content}`,
          `${start} --> ${end}`,
          `soon --> later\n${content}`,
          `no time at all\n${content}`,
        ];
        return shape.damage === null
          ? `${shape.numbered ? `${shape.index}\n` : ''}${start} --> ${end}\n${content}`
          : `${shape.index}\n${broken[shape.damage]}`;
      });
      expect([...readSrtCues(blocks.join('\n\n'))]).toEqual(
        cues.map(({ startMs, lasts, content, damage }) =>
          damage === null
            ? { content, startMs, endMs: startMs + lasts, ruby: [] }
            : null,
        ),
      );
    });
    fc.assert(property, seeded);
  });

  test('the parser never throws, and gives only sound cues', () => {
    const scrap = fc.oneof(
      fc.constantFrom(
        '\n',
        ' ',
        '1',
        '-->',
        '漢',
        '(か)',
        '&#xfffa;',
        '&#xd800;',
      ),
      fc.constantFrom(`\n${first}\n`, '<ruby>', '<rt>', '</rt>', '<i', '{\\'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const property = fc.property(
      fc.array(scrap, { size: 'medium' }),
      scraps => {
        for (const found of readSrtCues(cleanText(scraps.join('')))) {
          if (found) {
            expect(found.endMs).toBeGreaterThan(found.startMs);
            expect(found.content).toMatch(/\S/);
            expect(found.content).not.toMatch(/[\ufff9-\ufffb]/);
            for (const { offset, length, reading } of found.ruby) {
              expect(reading).toMatch(/^[^\ufff9-\ufffb]+$/);
              expect(offset + length).toBeLessThanOrEqual(found.content.length);
            }
          }
        }
      },
    );
    fc.assert(property, seeded);
  });
});
