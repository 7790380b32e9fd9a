/** A token as the reader shows it. */
import type { Status } from '@surayomi/contract';
import type { Token, Word } from '@surayomi/japanese';

export interface ShownToken extends Token {
  status: Status;
}

export function wordOf(token: Token): Word {
  return { lemma: token.lemma, reading: token.lemmaReading };
}

export function tokenEnd(token: Pick<Token, 'offset' | 'surface'>): number {
  return token.offset + token.surface.length;
}

/** Puts punctuation tokens between `tokens`, so that together they tile `content`. */
export function fillGaps(
  content: string,
  tokens: readonly ShownToken[],
): ShownToken[] {
  const tiled: ShownToken[] = [];
  let offset = 0;
  function fillTo(end: number): void {
    if (offset < end) {
      const surface = content.slice(offset, end);
      tiled.push({
        offset,
        surface,
        reading: '',
        lemma: surface,
        lemmaReading: '',
        kind: 'punctuation',
        counted: false,
        forms: [],
        status: 'unknown',
      });
    }
  }
  for (const token of tokens) {
    fillTo(token.offset);
    tiled.push(token);
    offset = tokenEnd(token);
  }
  fillTo(content.length);
  return tiled;
}
