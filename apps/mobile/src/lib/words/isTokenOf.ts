/** Picks a word out of its sentence, however it is spelled or conjugated there. */
import type { Token, Word } from '@surayomi/japanese';

export function isTokenOf(word: Word, token: Token): boolean {
  return token.lemma === word.lemma && token.lemmaReading === word.reading;
}
