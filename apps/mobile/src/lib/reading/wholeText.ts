/** Gives a text back as it came. */
import type { Phrase } from '@surayomi/contract';

export function wholeText(
  phrases: readonly Pick<Phrase, 'lead' | 'content'>[],
): string {
  return phrases.map(phrase => phrase.lead + phrase.content).join('');
}
