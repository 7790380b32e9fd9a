/** Rewrites a phrase the way a dictionary would spell it, keeping track of where each character came from. */
import { HIRAGANA, KATAKANA, toHiragana, unvoiced, voiced } from './script';

export interface Respelling {
  text: string;
  /** For each offset of `text`, and for its end, the offset in the source. */
  origins: number[];
}

/** What to find, and what to put there given the character before it. */
type Rewrite = [
  pattern: RegExp,
  replace: (found: string, before: string) => string,
];

function respell(
  source: string,
  [pattern, replace]: Rewrite,
): Respelling | undefined {
  let found = pattern.exec(source);
  if (!found) {
    return undefined;
  }
  const chars: string[] = [];
  const origins: number[] = [];
  let at = 0;
  const copyUpTo = (end: number): void => {
    for (; at < end; at++) {
      chars.push(source[at]);
      origins.push(at);
    }
  };
  for (; found; found = pattern.exec(source)) {
    copyUpTo(found.index);
    const replacement = replace(found[0], chars[chars.length - 1] ?? '');
    // Only one character or none may stand in, so that no cut falls inside the original.
    if (replacement.length === 1) {
      chars.push(replacement);
      origins.push(at);
    }
    if (replacement.length <= 1 && chars.length > 0) {
      at += found[0].length;
    }
  }
  copyUpTo(source.length);
  origins.push(source.length);
  return { text: chars.join(''), origins };
}

function pairs(list: string): Record<string, string> {
  return Object.fromEntries(list.split(' ').map(pair => [...pair]));
}

/** Standard kanji that EDICT's character set lacks or files under a simpler shape. */
const kanjiShapes = pairs(
  '𠮟叱 剝剥 塡填 頰頬 𠮷吉 髙高 﨑崎 噓嘘 摑掴 嚙噛 吞呑 蟬蝉 繫繋 搔掻 瘦痩 軀躯 俱倶 醬醤 蠟蝋 鷗鴎 焰焔 顚顛 囊嚢',
);

const INVISIBLE = '\\u200b\\u2060\\ufeff\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}';
const invisible = new RegExp(`[${INVISIBLE}]`, 'u');
const encodings: Rewrite = [
  new RegExp(
    `[うか-とは-ほウカ-トハ-ホｳｶ-ﾄﾊ-ﾎ][\\u3099ﾞ゛]|[は-ほハ-ホﾊ-ﾎ][\\u309aﾟ゜]|` +
      `[０-９Ａ-Ｚａ-ｚ％＆．，｡-ﾝ\\u2e80-\\u2fd5\\uf900-\\ufaff${Object.keys(kanjiShapes).join('')}${INVISIBLE}]`,
    'gu',
  ),
  found =>
    invisible.test(found)
      ? ''
      : (kanjiShapes[found] ??
        found.normalize('NFKD').replace(' ', '').normalize('NFC')),
];

/** Evens out half-width, full-width, decomposed and variant characters. Undefined if there are none. */
export function normalise(phrase: string): Respelling | undefined {
  return respell(phrase, encodings);
}

const rows = [
  'あかがさざただなはばぱまやゃらわ',
  'いきぎしじちぢにひびぴみり',
  'うくぐすずつづぬふぶぷむゆゅる',
  'えけげせぜてでねへべぺめれ',
  'おこごそぞとどのほぼぽもよょろ',
];

function lengthenWith(vowels: string): Rewrite[1] {
  return (_, before) =>
    vowels[rows.findIndex(row => row.includes(before))] ?? '';
}

const lookAlikes = pairs(
  '一ー ―ー —ー −ー －ー ─ー 〜ー ～ー 力カ 口ロ 工エ 二ニ 夕タ 卜ト 八ハ へヘ べベ ぺペ',
);
const lookAlike = `[${Object.keys(lookAlikes).join('')}]`;
const strayKatakana = pairs(
  'ー一 カ力 ロ口 エ工 ニ二 タ夕 ハ八 ヘへ ベべ リり',
);
const oldKana = pairs(
  'ゐい ゑえ ヰイ ヱエ ぢじ づず はわ ひい ふう へえ つっ やよ さそ らろ',
);
const stretch = new RegExp(`[ー〜～ぁぃぅぇぉ](?<=[${HIRAGANA}ー〜～].)`, 'g');

const guesses: Rewrite[] = [
  // ありがとー, せんせー
  [stretch, lengthenWith('あいういう')],
  // おーきい, ねーさん
  [stretch, lengthenWith('あいうえお')],
  // すごーい, 長〜い, ですぅ, 待てっ！, ひっどい
  [
    new RegExp(
      `[ー〜～ぁぃぅぇぉ](?<=[${HIRAGANA}一-鿿ー〜～].)|(?:っ|ッ(?<=[${HIRAGANA}].))(?![かきくけこさしすせそたちつてとぱぴぷぺぽ${KATAKANA}一-鿿])`,
      'g',
    ),
    () => '',
  ],
  // すげえええ
  [/([あいうえお])(?:(?<=\1\1)(?=\1)|(?<=\1\1\1))/g, () => ''],
  // おなかが すいた, as texts for beginners space it
  [/[ \u3000](?<=[がをに].)(?=[ぁ-鿿])/g, () => ''],
  // ワタシ, スゴい
  [/[ァ-ヴ]/g, toHiragana],
  // コ一ヒ一 and 力メラ, as scanned text has them
  [
    new RegExp(
      `${lookAlike}(?:(?=[${KATAKANA}ー])|(?<=[${KATAKANA}ー].))`,
      'g',
    ),
    found => lookAlikes[found],
  ],
  // And the other way round: 努カ, ー緒, 学校ヘ
  [
    new RegExp(
      `[${Object.keys(strayKatakana).join('')}](?<![${KATAKANA}].)(?![${KATAKANA}ー])`,
      'g',
    ),
    found => strayKatakana[found],
  ],
  // こゝろ, たゞ, 民主々義, and pre-war kana: ゐる, 思ふ, 言はれ, 考へる, 帰つて, さう, だらう
  [
    /[ゝゞヽヾ々ゐゑヰヱぢづ]|(?:ふ|ひ(?=[まなた]|[^ぁ-ん])|は(?=[れずぬ])|へ(?=[たてるば]))(?<=[一-鿿].)|つ(?=[たて])|さ(?=う)|や(?=う[になだでや])|ら(?=う)(?<=[だあ].)/g,
    (found, before) =>
      oldKana[found] ??
      ('ゞヾ'.includes(found) ? voiced(before) : unvoiced(before)),
  ],
];

/** What else a normalised phrase may stand for. Matches in these compete with those in the phrase as written. */
export function respellings(text: string): Respelling[] {
  const found: Respelling[] = [];
  for (const guess of guesses) {
    const other = respell(text, guess);
    if (other && found.every(earlier => earlier.text !== other.text)) {
      found.push(other);
    }
  }
  return found;
}
