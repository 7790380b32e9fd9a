/** Picks out the tokens of a phrase that a search found. */
import type { Token } from '@surayomi/japanese';
import { toHiragana } from 'wanakana';

export function soughtIn(
  content: string,
  query: string,
): (token: Token) => boolean {
  const kana = toHiragana(query);
  const start = content.toLowerCase().indexOf(query.toLowerCase());
  return ({ offset, surface, lemma, lemmaReading }) =>
    lemma === query ||
    lemmaReading === kana ||
    (start >= 0 &&
      offset < start + query.length &&
      start < offset + surface.length);
}
