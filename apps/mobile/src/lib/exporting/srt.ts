/** Writes a timed phrase as an SRT cue that imports again as the same phrase. */
import type { Wording } from '../importing/ruby';
import { readSrtCues, type SrtCue } from '../importing/srt';
import { withReferences } from './escape';

function toTimestamp(ms: number): string {
  const hours = `${Math.floor(ms / 3_600_000)}`.padStart(2, '0');
  return hours + new Date(ms).toISOString().slice(13, 23).replace('.', ',');
}

function spell(
  { content, ruby }: Wording,
  text: (part: string) => string,
  annotated: (base: string, reading: string) => string,
): string {
  let from = 0;
  const parts = ruby.map(({ offset, length, reading }) => {
    const before = content.slice(from, offset);
    from = offset + length;
    return (
      text(before) + annotated(text(content.slice(offset, from)), text(reading))
    );
  });
  // A blank line would end the cue.
  return (parts.join('') + text(content.slice(from)))
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/** As subtitles are usually written, and as every player shows them. */
function plainly(wording: Wording): string {
  return spell(
    wording,
    part => part,
    (base, reading) => `${base}(${reading})`,
  );
}

function asRuby(base: string, reading: string): string {
  return `<ruby>${base}<rt>${reading}</rt></ruby>`;
}

/** For wording that looks like markup or a timing. An empty ruby keeps kana in brackets from being taken for a reading. */
function withMarkup(wording: Wording): string {
  return spell(
    wording,
    part => withReferences(part, /[&<>{\\:]/g),
    asRuby,
  ).replace(/<ruby>.*?<\/ruby>|([(（])(?=[ぁ-ヾ]+[)）])/g, (whole, bracket) =>
    bracket ? asRuby(bracket, '') : whole,
  );
}

function outline(wording: Wording): string {
  return spell(
    wording,
    part => part,
    (base, reading) => `\0${base}\0${reading}\0`,
  );
}

/** `number` counts from 1. A file is its cues one after another. */
export function toSrtCue(cue: SrtCue, number: number): string {
  const head = `${number}\n${toTimestamp(cue.startMs)} --> ${toTimestamp(cue.endMs)}\n`;
  const plain = `${head}${plainly(cue)}\n\n`;
  const [read] = readSrtCues(plain);
  return read && outline(read) === outline(cue)
    ? plain
    : `${head}${withMarkup(cue)}\n\n`;
}
