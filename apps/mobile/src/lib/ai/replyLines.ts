/** Sorts the lines of a reply into Japanese, to be set like the reader's, and English prose. */
import { fillGaps, tokenEnd, type ShownToken } from '../reading/shownToken';
import { hasJapanese } from '../text/script';

export interface ReplyLine {
  text: string;
  language: 'japanese' | 'english';
  /** They tile the line. Whatever is not a Japanese word is punctuation. */
  tokens: ShownToken[];
}

/** One word in Latin letters, as in Tシャツ or iPhoneです, does not make a line English. */
function isEnglish(line: string): boolean {
  return !hasJapanese(line) || /[a-z][,.:;]? +["'(]?[a-z]| [a-z]+ /i.test(line);
}

export function replyLines(
  reply: string,
  tokens: readonly ShownToken[],
): ReplyLine[] {
  const allWords = tokens.filter(
    ({ kind, surface }) => kind !== 'punctuation' && hasJapanese(surface),
  );
  return Array.from(reply.matchAll(/\S.*/g), ({ 0: text, index: start }) => {
    const words = allWords
      .filter(
        word => word.offset >= start && tokenEnd(word) <= start + text.length,
      )
      .map(word => ({ ...word, offset: word.offset - start }));
    return {
      text,
      language: isEnglish(text) ? 'english' : 'japanese',
      tokens: fillGaps(text, words),
    };
  });
}

/** What a Japanese voice can read out. */
export function japaneseOf(lines: readonly ReplyLine[]): string {
  return lines
    .filter(line => line.language === 'japanese')
    .map(line => line.text)
    .join('\n');
}
