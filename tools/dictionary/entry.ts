/** A dictionary entry as the build and the training see it. */
import type { Sense } from '../../apps/mobile/src/db/dictionary/dictionary';
import type { Line } from './sources/edict';

export interface Entry {
  /** The `wordId` of the lemma and its reading. */
  id: string;
  lemma: string;
  reading: string;
  /** The lemma's line comes first. */
  lines: Line[];
  senses: Sense[];
  spellings: Spelling[];
  common: boolean;
  /** The place of its spelling in names.tsv, for an entry that comes only from there. */
  nameRank?: number;
  /** How often the training corpora use it. */
  count: number;
}

/** One way that a text may write an entry, normalised as the analyser sees it. */
export interface Spelling {
  written: string;
  reading: string;
  /** Listed as such, the reading of a word in kanji, a katakana word put in hiragana, or a compound partly in kana. */
  source: 'listed' | 'reading' | 'hiragana' | 'partly';
  common: boolean;
  oddness: number;
  count: number;
}

/** For a spelling that EDICT does not list. */
export const unmarked = { common: false, oddness: 0, count: 0 };

export function wordId(written: string, reading: string): string {
  return `${written} ${reading}`;
}

export function isUsuallyKana({ senses }: Entry): boolean {
  return senses[0].tags.includes('uk');
}

const NAME_CODES =
  /^(char|company|given|group|org|organization|person|place|product|serv|surname|work)$/;

/** The kind of name that the entry is, if it is one. The capital tells a title from "(work) shirker". */
export function nameKindOf({
  senses: [first],
  nameRank,
}: Entry): string | undefined {
  const kind = first.tags.findLast(tag => NAME_CODES.test(tag));
  return kind &&
    (nameRank !== undefined || !/^[a-z][^A-Z]/.test(first.glosses[0]))
    ? kind
    : undefined;
}
