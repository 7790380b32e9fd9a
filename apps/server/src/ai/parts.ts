/** Checks that a model's parts spell their sentence, and gives back the punctuation that it left out. */
import type { SentencePart } from '@surayomi/contract';

/** Punctuation stays with the part before it, unless it opens a quotation. */
const closingMark = /[^\p{L}\p{N}\p{Ps}\p{Pi}]/u;

/** Models respace a sentence and change the width of its characters. */
function lettersOf(text: string): string {
  return text.normalize('NFKD').replace(/[^\p{L}\p{N}\u3099-\u309a]/gu, '');
}

/** The parts with their text cut from `sentence` itself, or null if they spell something else. */
export function alignParts(
  sentence: string,
  parts: readonly SentencePart[],
): SentencePart[] | null {
  if (lettersOf(sentence) === '') {
    return parts.length > 0 ? [{ ...parts[0], text: sentence }] : null;
  }
  const rest = [...sentence];
  const aligned: SentencePart[] = [];
  for (const part of parts.filter(({ text }) => lettersOf(text) !== '')) {
    const letters = lettersOf(part.text);
    let text = '';
    while (rest.length > 0 && lettersOf(text).length < letters.length) {
      text += rest.shift();
    }
    if (lettersOf(text) !== letters) {
      return null;
    }
    while (
      rest.length > 0 &&
      closingMark.test(rest[0]) &&
      !lettersOf(rest[0])
    ) {
      text += rest.shift();
    }
    aligned.push({ ...part, text });
  }
  const last = aligned.pop();
  return last && lettersOf(rest.join('')) === ''
    ? [...aligned, { ...last, text: last.text + rest.join('') }]
    : null;
}
