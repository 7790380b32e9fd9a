/** A word in brief, as a list or a flashcard shows it. */
import { toHiragana, type Word } from '@surayomi/japanese';

interface Entry {
  headword: string;
  senses: readonly { glosses: readonly string[] }[];
}

export interface WordInBrief {
  headword: string;
  /** Empty when the headword already spells it out. */
  reading: string;
  /** Empty for a word that the dictionary lacks. */
  meaning: string;
}

export function describeWord(word: Word, entry?: Entry | null): WordInBrief {
  const headword = entry?.headword ?? word.lemma;
  return {
    headword,
    reading: word.reading === toHiragana(headword) ? '' : word.reading,
    meaning: entry?.senses[0]?.glosses.join('; ') ?? '',
  };
}
