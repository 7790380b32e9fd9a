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

export type FormName = string;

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
