/** A word or a kanji in brief, as a list or a flashcard shows it. */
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

type KanjiEntry = Record<
  'meanings' | 'onReadings' | 'kunReadings',
  readonly string[]
>;

const READINGS_OF_EACH_KIND = 2;
/** KANJIDIC counts "one radical (no.1)" among the meanings of 一. */
const radicalNumber = /\(no\. ?\d+\)/;

export function describeKanji(
  char: string,
  entry: KanjiEntry | null,
): WordInBrief {
  const { meanings = [], onReadings = [], kunReadings = [] } = entry ?? {};
  const readings = [onReadings, kunReadings].flatMap(kind => {
    // KANJIDIC marks endings with a dot and affixes with a hyphen: た.べる, -ぐ.い.
    const plain = new Set(kind.map(reading => reading.replace(/[.-]/g, '')));
    return [...plain].slice(0, READINGS_OF_EACH_KIND);
  });
  const senses = meanings.filter(meaning => !radicalNumber.test(meaning));
  return {
    headword: char,
    reading: readings.join('、'),
    meaning: (senses.length > 0 ? senses : meanings).join(', '),
  };
}
