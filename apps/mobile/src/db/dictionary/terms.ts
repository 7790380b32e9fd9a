/**
 * Turns text into the terms of the search indexes, the same way when they are built and when they
 * are asked. A term holds no ASCII punctuation, so it can never be read as a query's syntax.
 */
import { toHiragana } from '@surayomi/japanese';
import type { Sense } from './dictionary';

/** A whole spelling or reading as one term. */
export function japaneseTerm(text: string): string {
  return toHiragana(text.normalize('NFKC').toLowerCase()).replace(
    /[^a-z0-9\u00c0-\uffff]|[・、。]/g,
    '',
  );
}

export function englishWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** "to pour (e.g. water)" is no answer to "water". */
function withoutAsides(gloss: string): string {
  return gloss.replace(/\([^)]*\)/g, '');
}

/** How closely a gloss that is just the words asked for fits its entry: the very first, in the first sense, or in a later one. */
export const closenesses = ['①', '②', '③'] as const;
const MOST_WORDS_IN_MEANING = 3;

/** A whole gloss as one term, so that "eat" finds "to eat" before "to eat out". Empty for a long one. */
export function meaningTerm(gloss: string): string {
  const words = englishWords(
    withoutAsides(gloss).replace(/^\s*to (?=\S)/i, ''),
  );
  return words.length <= MOST_WORDS_IN_MEANING ? words.join('') : '';
}

export function englishTerms(senses: Sense[], isRanked: boolean): string {
  const meanings = senses.flatMap(({ glosses }, sense) =>
    glosses.map((gloss, place) => {
      // A rare word with a longer gloss has few rivals, and is found by its words alone.
      const term =
        isRanked || !/\w \w+ \w|^(?!to )\w+ \w/.test(gloss)
          ? meaningTerm(gloss)
          : '';
      return term && closenesses[sense > 0 ? 2 : Math.min(place, 1)] + term;
    }),
  );
  return [
    ...meanings,
    ...englishWords(
      withoutAsides(senses.flatMap(sense => sense.glosses).join(' ')),
    ),
  ].join(' ');
}
