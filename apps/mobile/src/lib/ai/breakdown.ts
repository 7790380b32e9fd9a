/** Lays the AI's breakdown of a sentence over what the device found in it. */
import type { SentencePart } from '@surayomi/contract';
import { kanjiIn, type FoundPattern, type Token } from '@surayomi/japanese';

export interface SentenceWord extends Token {
  headword: string;
  /** Empty for a word that the dictionary lacks. */
  meaning: string;
}

export interface Findings {
  words: SentenceWord[];
  patterns: FoundPattern[];
}

/** Each word goes under the part in which it starts. */
export function wordsByPart(
  words: readonly SentenceWord[],
  parts: readonly SentencePart[],
): (SentencePart & { words: SentenceWord[] })[] {
  let end = 0;
  return parts.map(part => {
    const start = end;
    end += part.text.length;
    return {
      ...part,
      words: words.filter(({ offset }) => start <= offset && offset < end),
    };
  });
}

/** Kana needs no reading. */
export function readingWorthShowing(written: string, reading: string): string {
  return kanjiIn(written).length > 0 ? reading : '';
}
