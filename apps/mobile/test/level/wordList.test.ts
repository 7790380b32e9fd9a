/** Reading word lists and matching them with the dictionary. */
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { toShiftJis } from '../../../../test/support/shiftJis';
import { openTestLearner } from '../../../../test/support/testLearner';
import { readText } from '../../src/lib/importing/readText';
import { findColumns } from '../../src/lib/wordList/columns';
import { readTable, WordListRefusal } from '../../src/lib/wordList/table';
import { matchWordList } from '../../src/services/level/wordList';

let learner;
beforeAll(async () => {
  learner = await openTestLearner();
});

/** Matched words with their readings, then ?ambiguous and !unmatched items. */
async function outcome(text, columns) {
  const table = readTable(text);
  const { matched, ambiguous, unmatched } = await matchWordList(
    learner,
    table,
    columns ?? findColumns(table),
  );
  return [
    ...matched.map(({ lemma, reading }) => `${lemma}:${reading}`),
    ...ambiguous.map(({ written }) => `?${written}`),
    ...unmatched.map(written => `!${written}`),
  ].join(' ');
}

describe('an entry as decks write it', () => {
  test.each([
    ['食[た]べる', '食べる:たべる'],
    ['食[た]べ 物[もの]', '食べ物:たべもの'],
    ['食べ物【たべもの】', '食べ物:たべもの'],
    ['お茶[ちゃ]', 'お茶:おちゃ'],
    ['お 茶[ちゃ]', 'お茶:おちゃ'],
    ['食[た,たべる;k2]べる', '食べる:たべる'],
    ['仮[か]名[な]', '仮名:かな'],
    ['方（かた）', '方:かた'],
    ['方　ほう　direction', '方:ほう'],
    ['<ruby>方<rp>(</rp><rt>かた</rt><rp>)</rp></ruby>', '方:かた'],
    ['<div><b>猫</b>&nbsp;</div>[sound:犬.mp3]', '猫:ねこ'],
    ['{{c1::猫::動物}}', '猫:ねこ'],
    ['12. 猫 - cat', '猫:ねこ'],
    ['猫、犬', '猫:ねこ 犬:いぬ'],
    ['猫、これ', '猫:ねこ 此れ:これ'],
    ['猫, 犬, 魚', '猫:ねこ 犬:いぬ 魚:さかな'],
    ['暑い・熱い', '暑い:あつい 熱い:あつい'],
    ['ｶﾒﾗ', 'カメラ:かめら'],
    ['Tシャツ', 'Ｔシャツ:てぃーしゃつ'],
    ['食べます', '食べる:たべる'],
    ['行きます\tいきます\tto go', '行く:いく'],
    ['会います［友達に～］', '会う:あう'],
    ['高かった', '高い:たかい'],
    ['勉強する', '勉強:べんきょう'],
    ['勉強（する）', '勉強:べんきょう'],
    ['勉強・する', '勉強:べんきょう'],
    ['勉強します\tべんきょうします\tto study', '勉強:べんきょう'],
    ['勉強\tべんきょうする\tto study', '勉強:べんきょう'],
    ['愛する', '愛する:あいする'],
    ['静かな', '静か:しずか'],
    ['有名[な]', '有名:ゆうめい'],
    ['きれい(な)', '綺麗:きれい'],
    ['(お)金', 'お金:おかね'],
    ['あう(会う)', '会う:あう'],
    ['〜さん', 'さん:さん'],
    ['～人\t～じん\tnationality', '人:じん'],
    ['すみません。', '済みません:すみません'],
    ['人', '人:ひと'],
    ['本', '本:ほん'],
    ['する', '為る:する'],
    ['いる', '居る:いる'],
    ['ここ', '此処:ここ'],
    ['はい', 'はい:はい'],
    ['さん', 'さん:さん'],
    ['わたし', '私:わたし'],
    ['ねこ', '猫:ねこ'],
    ['たべます', '食べる:たべる'],
    ['います', '居る:いる'],
    ['いぬ', '犬:いぬ'],
    ['いつ', '何時:いつ'],
    ['せんせい', '先生:せんせい'],
    ['居ます', '居る:いる'],
    ['CD\tしーでぃー', 'ＣＤ:しー・でぃー'],
    ['続けます', '続ける:つづける'],
    ['猫\nCD', '猫:ねこ ＣＤ:しー・でぃー'],
    ['はし', '?はし'],
    ['あめ', '?あめ'],
    ['かみ', '?かみ'],
    ['きます', '?きます'],
    ['方', '?方'],
    ['猫[いぬ]', '?猫'],
    ['猫が好き', '!猫が好き'],
    ['はい、そうです。', '!はい、そうです。'],
    ['ヌポポゾン', '!ヌポポゾン'],
  ])('%s gives %s', async (entry, expected) => {
    expect(await outcome(entry)).toBe(expected);
  });
});

describe('a file', () => {
  const rows = [
    ['橋', 'はし', 'bridge'],
    ['方', 'かた', '"person; way, manner"'],
    ['', 'これ', 'this'],
    ['意味', 'いみ', 'meaning'],
    ['食べる', 'たべる', 'to eat'],
  ];
  const expected = '橋:はし 方:かた 此れ:これ 意味:いみ 食べる:たべる';
  const lines = (delimiter, shape = row => row) =>
    rows.map((row, at) => shape(row, at).join(delimiter)).join('\n');
  const utf8 = text => Buffer.from(text);
  const untidy =
    `単語帳;;\n;;\n単語;読み;意味\n${lines(';')}\n;;\n\n`.replaceAll(
      '\n',
      '\r\n',
    );

  test.each([
    ['CSV', utf8(`Word,Reading,Meaning\n${lines(',')}`)],
    ['TSV without a header', utf8(lines('\t'))],
    [
      'semicolons, a title and empty rows, with a byte-order mark',
      utf8(`\ufeff${untidy}`),
    ],
    ['the same in Shift_JIS', toShiftJis(untidy)],
    ['the same in UTF-16', Buffer.from(`\ufeff${untidy}`, 'utf16le')],
    [
      'a line that tells Excel the delimiter',
      utf8(`sep=;\nWort;Lesung;Bedeutung\n${lines(';')}`),
    ],
    [
      'other columns first',
      utf8(
        lines(',', ([word, reading], at) => [
          at,
          '名詞',
          reading,
          `${word}です。`,
          word,
        ]),
      ),
    ],
    [
      'a stray quotation mark',
      utf8(lines('\t', ([word, reading]) => [word, reading, '"as in'])),
    ],
    [
      "Anki's export",
      utf8(
        '#separator:tab\n#html:true\n#deck column:1\n#tags column:5\n' +
          lines('\t', ([word, reading]) => [
            '日本語',
            `<b>${word || reading}</b>`,
            '"<div class=""back"">one\ntwo</div>"',
            `${word ? `${word}[${reading}]` : reading}[sound:a.mp3]`,
            'n5',
          ]),
      ),
    ],
  ])('reads alike as %s', async (_, bytes) => {
    const text = await readText({
      size: bytes.length,
      readBytes: async () => bytes,
    });
    expect(await outcome(text)).toBe(expected);
  });

  test('follows the columns that the learner picks', async () => {
    expect(await outcome('橋,はし\n猫,ねこ', { word: 1, reading: null })).toBe(
      '猫:ねこ ?はし',
    );
  });

  test('keeps words that could be headings, and reports lines without Japanese', async () => {
    expect(await outcome('単語\nhello\n意味')).toBe(
      '単語:たんご 意味:いみ !hello',
    );
  });

  test.each([
    ['noJapanese', 'neko,cat\ninu,dog'],
    ['tooManyRows', '猫,'.repeat(50_001)],
    ['tooManyRows', '猫\n'.repeat(50_001)],
  ])('is refused for %s', (reason, text) => {
    expect(() => readTable(text)).toThrow(new WordListRefusal(reason));
  });

  test('never loses a word to the debris on another line', async () => {
    const debris = fc.array(
      fc.constantFrom(...'"[]()<>~#; 犬あa', '<rt>', '{{c1::', '&amp;'),
    );
    await fc.assert(
      fc.asyncProperty(debris, async parts => {
        const found = await outcome(`橋\tはし\n${parts.join('')}\n猫\tねこ`);
        expect(found).toMatch(/橋:はし.*猫:ねこ/);
      }),
      { seed: 9, numRuns: 150 },
    );
  });
});
