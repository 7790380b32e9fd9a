/** Cutting prose into phrases, with its ruby. */
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { importPaste } from '../../src/lib/importing/importText';
import { LONGEST_PHRASE } from '../../src/lib/importing/sentences';
import { wholeText } from '../../src/lib/reading/wholeText';

const contents = async (text: string) =>
  (await importPaste(text)).phrases.map(phrase => phrase.content);

describe('sentences', () => {
  test.each([
    '雨だ。|傘は？|ない！',
    '「行こう。」|『うん！？』|（本当に。）',
    '「はい。」、|「いいえ！」。',
    '本当!?|嘘だ｡|そうである．|次',
    '１．５倍、https://example.com/?a=1 を見よ',
  ])('%s', async marked => {
    expect(await contents(marked.replaceAll('|', ''))).toEqual(
      marked.split('|'),
    );
  });

  test('keep their paragraphs and indents as leads', async () => {
    const { phrases } = await importPaste('　一\r\n\r\n　朝だ。 起きる。\n');
    expect(phrases.map(({ lead, content }) => [lead, content])).toEqual([
      ['　', '一'],
      ['\n\n　', '朝だ。'],
      [' ', '起きる。'],
    ]);
  });

  test('without an end are cut after a comma, or else before a word', async () => {
    const withCommas = await contents('山に登って海を見て、'.repeat(100));
    expect(withCommas.map(content => content.at(-1))).toEqual([...'、、、、']);
    const without = await contents('図書館へいって'.repeat(100));
    expect(without.map(content => content[0])).toEqual([...'図図図']);
  });

  test('give any text back, in short phrases of whole characters', async () => {
    const run = fc
      .tuple(
        fc.constantFrom(...'あ猫𠮟。！」、a. 　\n'),
        fc.constantFrom(1, 1, 2, 170),
      )
      .map(([character, times]) => character.repeat(times));
    const property = fc.asyncProperty(
      fc.array(run, { size: 'medium' }),
      async runs => {
        const text = `${runs.join('')}終`;
        const { phrases } = await importPaste(text);
        expect(wholeText(phrases)).toBe(text);
        for (const { lead, content } of phrases) {
          expect(lead.trim()).toBe('');
          expect(content).not.toMatch(/^$|^\s|\s$|\p{Surrogate}/u);
          expect(content.length).toBeLessThanOrEqual(LONGEST_PHRASE);
        }
      },
    );
    await fc.assert(property, { seed: 4 });
  });
});

test('invisible marks go, and lookalikes become the real characters', async () => {
  expect(
    await contents('\ufeff\u2f08か\u3099来\udc00\u200bる\u202c。\x1a'),
  ).toEqual(['人が来る。']);
});

describe('Aozora notation', () => {
  const rule = '-'.repeat(55);
  const legend = `${rule}\n【テキスト中に現れる記号について】\n\n《》：ルビ\n${rule}\n`;
  const colophon =
    '\n\n\n底本：「架空の本」\n入力：某\n青空文庫作成ファイル：\n';

  async function readings(text: string) {
    const { phrases } = await importPaste(text);
    return [
      wholeText(phrases),
      ...phrases.flatMap(({ content, ruby }) =>
        ruby.map(
          ({ offset, length, reading }) =>
            `${content.slice(offset, offset + length)}=${reading}`,
        ),
      ),
    ];
  }

  test.each([
    ['あの百舌鳥《もず》', ['あの百舌鳥', '百舌鳥=もず']],
    ['朝だ。その人々《ひとびと》', ['朝だ。その人々', '人々=ひとびと']],
    [
      '毎朝｜時計台《とけいだい》と|お城《しろ》',
      ['毎朝時計台とお城', '時計台=とけいだい', 'お城=しろ'],
    ],
    [
      '𠮟《しか》る［＃「る」に傍点］声《こえ》',
      ['𠮟る声', '𠮟=しか', '声=こえ'],
    ],
    [
      'の気※［＃「火＋炎」、第3水準1-87-64］《きえん》',
      ['の気〓', '気〓=きえん'],
    ],
    ['上［＃「※［＃「木＋厥」］」に傍点］\n［＃改ページ］\n下', ['上\n下']],
    [
      '映画《羅生門》と《ひみつ》、A|B、※注意',
      ['映画《羅生門》と《ひみつ》、A|B、※注意'],
    ],
  ])('%s', async (text, expected) => {
    expect(await readings(text)).toEqual(expected);
  });

  test.each([
    ['a legend', legend],
    ['no legend', ''],
  ])(
    'a book with %s loses its wrapping and offers its heading',
    async (_, top) => {
      const book = `朝の話\nTHE MORNING\n作者\n訳者訳\n\n${top}\n　ごはんとsoup《スープ》。${colophon}`;
      expect(await importPaste(book)).toMatchObject({
        title: '朝の話',
        author: '作者',
      });
      expect(await readings(book)).toEqual(['　ごはんとsoup。', 'soup=スープ']);
    },
  );

  test('an ordinary text keeps its heading, rules and sources', async () => {
    const essay = `題\n名前\n\n${rule}\n本文。\n${rule}\n底本：なし\n続き。`;
    expect(await readings(essay)).toEqual([essay]);
  });
});

describe('the limit', () => {
  test('counts code points after markup is removed', async () => {
    const atLimit = `${'𠮟'.repeat(199_999)}声《こえ》\n`;
    expect((await contents(atLimit)).join('')).toHaveLength(399_999);
    await expect(importPaste(`あ${atLimit}`)).rejects.toMatchObject({
      reason: 'tooLong',
    });
  });

  test.each(['', ' \n　\u200b', '［＃改ページ］'])(
    '%j is no text',
    async text => {
      await expect(importPaste(text)).rejects.toMatchObject({
        reason: 'noText',
      });
    },
  );
});
