/** Finds where the phrases of a line of prose start and end. */

/** In UTF-16 units. A longer sentence is cut, so that no row of the reader is slow to draw. */
export const LONGEST_PHRASE = 300;

/** ! and ? end a sentence only after Japanese, which spares addresses; ． only after hiragana, which spares １．５. */
const sentenceEnd =
  /(?:[。！？｡]|[!?](?<=[^ -~].)|．(?<=[ぁ-ん].))(?:[。！？｡!?、」』）〉》】〕］｣”’〟)\]]|"(?!\S))*/;

/** Each reaches as far as it can. The best place to cut comes first. */
const upToCut = [
  /^.{100,}[.!?](?=\s)/,
  /^.{100,}[、，；」』）…](?=[^、，」』）…])/,
  /^.{100,}\S(?=\s)/,
  /^.{100,}[ぁ-ん](?=[ァ-ヺ一-鿿])/,
  // Anywhere but inside a character.
  /^.+(?=[^\udc00-\udfff\udb40\ufe00-\ufe0f])/,
];

function phraseLength(ahead: string): number {
  const end = sentenceEnd.exec(ahead);
  const length = end ? end.index + end[0].length : ahead.length;
  if (length <= LONGEST_PHRASE) {
    return length;
  }
  const cut = upToCut.find(pattern => pattern.test(ahead));
  return cut?.exec(ahead)?.[0].length ?? LONGEST_PHRASE;
}

/** Only white space lies outside the spans. */
export function* sentenceSpans(
  line: string,
): Generator<[start: number, end: number]> {
  const visible = /\S/g;
  for (let first = visible.exec(line); first; first = visible.exec(line)) {
    const ahead = line.slice(first.index, first.index + LONGEST_PHRASE + 1);
    const { length } = ahead.slice(0, phraseLength(ahead)).trimEnd();
    visible.lastIndex = first.index + length;
    yield [first.index, visible.lastIndex];
  }
}
