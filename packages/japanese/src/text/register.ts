/** Tells from its share of kanji what kind of writing a phrase is. Each kind has its own costs for words. */

/**
 * In `kana` writing, for beginners and children, kana is no reason to doubt a word that usually has
 * kanji. `formal` writing is dense with compounds, and favours readings such as そのご for その後.
 */
export const registers = ['everyday', 'kana', 'formal'] as const;
export type Register = (typeof registers)[number];

export function registerOf(phrase: string): Register {
  const kanji = phrase.replace(/[^一-鿿]+/g, '').length;
  if (kanji <= 0.1 * phrase.length) {
    return 'kana';
  }
  return kanji >= 10 && kanji >= 0.38 * phrase.length ? 'formal' : 'everyday';
}
