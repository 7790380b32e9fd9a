/** Picks out the part of a phrase that a search found. */
import type { Token } from '@surayomi/japanese';
import { toHiragana } from 'wanakana';

import { firstCharacters, lastCharacters } from '../text/characters';
import { tokenEnd } from './shownToken';

export interface Span {
  start: number;
  end: number;
}

/** As SQLite has it. Other capitals, such as İ, can change length and would shift the span. */
function asciiLowerCase(text: string): string {
  return text.replace(/[A-Z]+/g, capitals => capitals.toLowerCase());
}

export function writtenSpan(content: string, query: string): Span | null {
  const start = asciiLowerCase(content).indexOf(asciiLowerCase(query));
  return start < 0 ? null : { start, end: start + query.length };
}

export function soughtIn(
  content: string,
  query: string,
): (token: Token) => boolean {
  const kana = toHiragana(query);
  const span = writtenSpan(content, query);
  return token =>
    token.lemma === query ||
    token.lemmaReading === kana ||
    (span !== null && token.offset < span.end && span.start < tokenEnd(token));
}

/** About what two lines hold, on a small phone and on a large one. */
const FEWEST_SHOWN = 27;
const MOST_SHOWN = 45;
const FEWEST_BEFORE = 10;
/** Marks that belong to the words which were cut off. */
const strayMarks = /^[\s、。，．,.！？!?…」』）)】]+/;

/** A span with the words on either side of it, on one line. */
export function inContext(
  content: string,
  { start, end }: Span,
): [before: string, found: string, after: string] {
  const line = content.replaceAll('\n', ' ');
  const before = lastCharacters(
    line.slice(0, start),
    Math.max(FEWEST_BEFORE, FEWEST_SHOWN - (line.length - start)),
  );
  const after = firstCharacters(line.slice(end), MOST_SHOWN - before.length);
  return [
    before.length < start
      ? `…${before.replace(strayMarks, '')}`
      : before.trimStart(),
    line.slice(start, end),
    end + after.length < line.length ? `${after}…` : after,
  ];
}
