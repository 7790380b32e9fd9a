/** The exports for Anki and as SRT. */
import { decodeHTML } from 'entities/decode';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { openTestLearner } from '../../../../test/support/testLearner';
import { toAnkiText } from '../../src/lib/exporting/anki';
import { toSrtCue } from '../../src/lib/exporting/srt';
import { readSrtCues } from '../../src/lib/importing/srt';
import { findColumns } from '../../src/lib/wordList/columns';
import { readTable } from '../../src/lib/wordList/table';
import { matchWordList } from '../../src/services/level/wordList';
import {
  exportAsSrt,
  exportForAnki,
} from '../../src/services/library/exporting';

let learner, saved;
beforeEach(async () => {
  learner = await openTestLearner({
    documents: { save: async file => Boolean((saved = file)) },
  });
});
const rowsOf = content =>
  content
    .split('\n')
    .slice(4, -1)
    .map(line => line.split('\t'));

describe('for Anki', () => {
  test('holds the words of the filter, each with its sentence and tags', async () => {
    await learner.addText('猫の 話', '犬が走る。猫がいる。');
    await learner.mark([{ lemma: '猫', reading: 'ねこ' }], 'learning');
    await exportForAnki(learner, { status: 'learning' });
    expect(saved.content).toMatch(/^#separator:tab\n#html:true\n/);
    expect(rowsOf(saved.content)).toEqual([
      [
        '猫',
        'ねこ',
        expect.stringMatching(/^cat/),
        '猫がいる。',
        'surayomi learning 猫の_話',
      ],
    ]);
  });

  test('gives every word its own first field, and imports again as the same words', async () => {
    const words = ['方 かた', '方 ほう', '居る いる', '要る いる', '橋 はし']
      .map(name => name.split(' '))
      .map(([lemma, reading]) => ({ lemma, reading }));
    await learner.mark(words, 'known');
    await exportForAnki(learner, {});
    expect(new Set(rowsOf(saved.content).map(([word]) => word)).size).toBe(
      words.length,
    );
    const table = readTable(saved.content);
    expect(
      (await matchWordList(learner, table, findColumns(table))).matched,
    ).toMatchObject(words);
  });

  test('lets no cell act as a formula or as markup, and keeps what it says', () => {
    const hostile = fc
      .array(
        fc.constantFrom(
          ...'=+-@#"&猫;',
          '<img src=x>',
          '[sound:a]',
          '{{c1::a}}',
          '\\(',
          'a\nb',
          '&lt;',
        ),
        { minLength: 1 },
      )
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(hostile, text => {
        const [row, ...others] = rowsOf(
          toAnkiText([
            {
              word: text,
              reading: `\t${text}`,
              glosses: text,
              sentence: text,
              tags: [text],
            },
          ]),
        );
        expect([row.length, others.length]).toEqual([5, 0]);
        for (const cell of row) {
          expect(cell.replaceAll('<br>', ' ')).not.toMatch(
            /^[-=+@#]|[<>"[{]|\\\(/,
          );
        }
        expect(
          decodeHTML(row[3].replaceAll('<br>', '\n')).replaceAll('\u2060', ''),
        ).toBe(text);
      }),
      { seed: 9 },
    );
  });
});

describe('as SRT', () => {
  test('writes plain cues, and counts the phrases without timings', async () => {
    const { id } = await learner.addText('話', [
      {
        content: '猫だ。\n犬だ。',
        startMs: 1500,
        endMs: 3000,
        ruby: [{ offset: 0, length: 1, reading: 'ねこ' }],
      },
      { content: '鳥だ。' },
      { content: '魚だ。', startMs: 3_600_000, endMs: 90_061_007 },
    ]);
    expect(await exportAsSrt(learner, { id, title: '../第1話: 猫' })).toEqual({
      count: 2,
      leftOut: 1,
    });
    expect(saved).toMatchObject({
      name: '_._第1話_ 猫.srt',
      content:
        '1\n00:00:01,500 --> 00:00:03,000\n猫(ねこ)だ。\n犬だ。\n\n2\n01:00:00,000 --> 25:01:01,007\n魚だ。\n\n',
    });
  });

  test('imports again as the same phrases, whatever they say', () => {
    const part = fc.constantFrom(
      '猫',
      'は',
      '漢字(かんじ)',
      '（ね）',
      '<i>',
      '{\\an8}',
      '\\N',
      '&amp;',
      '12',
      'あ\n3',
      '00:00:01,000 --> 00:00:02,000',
      ['犬', 'いぬ'],
      ['ＡＩ', 'エーアイ'],
    );
    const cue = fc
      .tuple(fc.array(part, { minLength: 1, maxLength: 5 }), fc.nat(10 ** 8))
      .map(([parts, startMs]) => {
        const made = { content: '', ruby: [], startMs, endMs: startMs + 900 };
        for (const [text, reading] of parts.map(one => [one].flat())) {
          if (reading) {
            made.ruby.push({
              offset: made.content.length,
              length: text.length,
              reading,
            });
          }
          made.content += text;
        }
        return made;
      });
    fc.assert(
      fc.property(fc.array(cue, { maxLength: 4 }), cues => {
        expect([
          ...readSrtCues(cues.map((one, at) => toSrtCue(one, at + 1)).join('')),
        ]).toEqual(cues);
      }),
      { seed: 9, numRuns: 500 },
    );
  });
});
