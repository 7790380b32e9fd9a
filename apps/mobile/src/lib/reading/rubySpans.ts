/** Sets readings over kanji as print does: a long reading overhangs the kana beside it before it widens its word. */
import { furigana, isKanji, type Token } from '@surayomi/japanese';

/** The size of a reading against its text. */
export const RUBY_SCALE = 0.5;
const MOST_OVERHANG = 0.4;

export interface RubySpan {
  text: string;
  reading?: string;
  /** How far the reading reaches past each side, in ems of the text. */
  overhang: [left: number, right: number];
}

export function rubyParts({
  surface,
  reading,
}: Token): Omit<RubySpan, 'overhang'>[] {
  return reading === '' ? [{ text: surface }] : furigana(surface, reading);
}

/** The spans of the token's surface from `from` up to `to`. `content` is the phrase that its offset counts in. */
export function rubySpans(
  token: Token,
  from: number,
  to: number,
  content: string,
): RubySpan[] {
  let end = 0;
  return rubyParts(token).flatMap(({ text: whole, reading }) => {
    const start = end;
    end += whole.length;
    const text = token.surface.slice(Math.max(start, from), Math.min(end, to));
    if (text === '') {
      return [];
    }
    const excess = Math.max(
      0,
      (reading?.length ?? 0) * RUBY_SCALE - text.length,
    );
    const toward = (neighbour: string | undefined): number =>
      neighbour !== undefined && isKanji(neighbour)
        ? 0
        : Math.min(excess / 2, MOST_OVERHANG);
    return {
      text,
      reading,
      overhang: [
        toward(content[token.offset + start - 1]),
        toward(content[token.offset + end]),
      ],
    };
  });
}

/** Drops a hidden reading, unless it widens its word: marking a word known must not move a line. */
export function keepOnlyRoom(span: RubySpan): RubySpan {
  const {
    text,
    reading = '',
    overhang: [left, right],
  } = span;
  const widens = reading.length * RUBY_SCALE > text.length + left + right;
  return widens ? span : { ...span, reading: undefined };
}
