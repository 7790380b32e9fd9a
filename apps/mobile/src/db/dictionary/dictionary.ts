/** What the app can ask of the bundled dictionary. */
import type { Word } from '@surayomi/japanese';

export interface Sense {
  /** EDICT's codes, such as `v5m`. */
  pos: string[];
  /** EDICT's usage and field codes, such as `col` or `comp`. */
  tags: string[];
  glosses: string[];
}

export interface DictEntry extends Word {
  id: number;
  /** The spelling to show: kana for a word usually written so, otherwise the lemma. */
  headword: string;
  /** The spellings with kanji, the lemma first. Empty for a word that has only kana. */
  spellings: string[];
  readings: string[];
  senses: Sense[];
  /** 1 for the commonest word, null for one too rare to rank. */
  rank: number | null;
}

/** As much of an entry as a list shows: its names, and the glosses of its first sense. */
export interface BriefEntry extends Word {
  headword: string;
  senses: Pick<Sense, 'glosses'>[];
}

export interface KanjiEntry {
  char: string;
  meanings: string[];
  onReadings: string[];
  kunReadings: string[];
  grade: number | null;
  strokeCount: number;
}

/** Calls that take a list answer in its order, in one round trip. */
export interface Dictionary {
  /** The same as the version of the analyser that was built with it. */
  version(): Promise<string>;
  entries(words: readonly Word[]): Promise<(DictEntry | undefined)[]>;
  kanji(chars: readonly string[]): Promise<(KanjiEntry | undefined)[]>;
  /** Entries for kanji, kana, romaji or English, exact and common ones first. */
  search(query: string, limit: number): Promise<BriefEntry[]>;
  /** For each form, the entries spelled or read exactly so, commonest first. */
  withForms(forms: readonly string[]): Promise<DictEntry[][]>;
  /** The entries ranked `from` to `to`, inclusive. */
  ranked(from: number, to: number): Promise<DictEntry[]>;
}
