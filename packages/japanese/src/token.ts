/** What the analyser takes and gives. Offsets and lengths count UTF-16 units of the original phrase. */

/** A dictionary entry, named so that it survives a dictionary update. The reading is hiragana. */
export interface Word {
  lemma: string;
  reading: string;
}

/** The first three enter the comprehension figure. */
export const tokenKinds = [
  'word',
  'name',
  'unmatched',
  'particle',
  'numeral',
  'punctuation',
] as const;
export type TokenKind = (typeof tokenKinds)[number];

export const formNames = [
  'polite', // 食べます
  'negative', // 食べない
  'past', // 食べた
  'te', // 食べて
  'potential', // 読める
  'passive', // 読まれる
  'potentialOrPassive', // 食べられる
  'causative', // 食べさせる
  'conditional', // 食べれば, 食べたら
  'volitional', // 食べよう
  'imperative', // 食べろ
  'desire', // 食べたい
  'progressive', // 食べている
  'completion', // 食べちゃう
  'preparation', // 食べとく
  'going', // 食べてく
  'favour', // 食べたげる
  'listing', // 食べたり
  'seeming', // おいしそう
  'showing', // 寒がる
  'stem', // 食べ, 高
  'adverbial', // 高く
  'attributive', // 静かな
  'noun', // 高さ
  'casual', // 食べねえ
  'literary', // 食べぬ
  'kansai', // 食べへん
] as const;
export type FormName = (typeof formNames)[number];

/** A coarse part of speech: that of the entry's first sense, or the one it is conjugated as. */
export const wordClasses = [
  'noun',
  'pronoun',
  'verb',
  'iAdjective',
  'naAdjective',
  'adverb',
  'adnominal',
  'conjunction',
  'interjection',
  'particle',
  'copula',
  'auxiliary',
  'prefix',
  'suffix',
  'counter',
  'expression',
  'name',
  'numeral',
  'other',
] as const;
export type WordClass = (typeof wordClasses)[number];

export interface Token {
  offset: number;
  surface: string;
  /** How the surface is read, in hiragana. Empty when that is not known. */
  reading: string;
  lemma: string;
  lemmaReading: string;
  kind: TokenKind;
  counted: boolean;
  /** The conjugations applied to the lemma, innermost first. */
  forms: readonly FormName[];
}

/** A token fresh from the analyser, with what only the grammar needs and the app does not store. */
export interface AnalysedToken extends Token {
  wordClass: WordClass;
}

/** The author's own reading of a stretch of the phrase. It wins over ours. */
export interface Ruby {
  offset: number;
  length: number;
  reading: string;
}

/** The learner's choice of word for `surface`: at `offset`, or wherever it stands when that is null. */
export interface WordChoice extends Word {
  surface: string;
  offset: number | null;
}

export interface Hints {
  ruby?: readonly Ruby[];
  choices?: readonly WordChoice[];
}
