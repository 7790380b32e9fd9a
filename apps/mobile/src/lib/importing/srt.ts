/** Reads SRT as it is found in the wild. A broken cue never spoils its neighbours. */
import { readCueText } from './cueText';
import type { Wording } from './ruby';

export interface SrtCue extends Wording {
  startMs: number;
  endMs: number;
}

interface Line {
  text: string;
  afterBlank: boolean;
}

/** The lines of one cue, whole or broken. */
interface Block {
  numbered: boolean;
  timing?: string;
  lines: string[];
}

const time = String.raw`(\d{1,3}): ?([0-5]?\d): ?([0-5]?\d)(?:[,.:] ?(\d*))?`;
const timing = new RegExp(
  String.raw`^(?:\d+\s+)?${time}\s*[-–—]{1,3} ?>\s*${time}(?:\s|$)`,
);
/** Enough of a timing to show that one was meant. */
const damagedTiming =
  /^-?\d+:\d+:\d+[,.]\d|^\S{0,3}:\S{0,3}:.{0,20}>|->\s*\d+:\d+:/;
const number = /^\d+$/;

function isTiming({ text, afterBlank }: Line, afterNumber: boolean): boolean {
  return (
    timing.test(text) ||
    damagedTiming.test(text) ||
    ((afterBlank || afterNumber) && text.includes('-->'))
  );
}

/** Gives each line that is not blank, with the one after it. */
function* linesOf(source: string): Generator<[Line, Line | undefined]> {
  let held: Line | undefined;
  let end = 0;
  for (const { 0: found, index } of source.matchAll(/\S.*/g)) {
    const afterBlank = !held || source.lastIndexOf('\n', index) > end;
    const line = { text: found.trimEnd(), afterBlank };
    if (held) {
      yield [held, line];
    }
    held = line;
    end = index + found.length;
  }
  if (held) {
    yield [held, undefined];
  }
}

/** A line of digits may also be what a cue says, as in a countdown. */
function isIndex(line: Line, next: Line | undefined, open?: Block): boolean {
  if (!number.test(line.text)) {
    return false;
  }
  const hasText = !open || open.lines.length > 0;
  const leadsOn = next !== undefined && !next.afterBlank;
  const beforeTiming = next !== undefined && isTiming(next, true);
  return line.afterBlank
    ? beforeTiming || leadsOn || hasText
    : beforeTiming && leadsOn && (hasText || open.numbered);
}

/** Whatever stands above the first cue is not a cue, and is passed over. */
function* blocksOf(source: string): Generator<Block> {
  let open: Block | undefined;
  for (const [line, next] of linesOf(source)) {
    const awaitsTiming = open && !open.timing && open.lines.length === 0;
    const numbered = isIndex(line, next, open);
    if (open && awaitsTiming && isTiming(line, true)) {
      open.timing = line.text;
    } else if (numbered || isTiming(line, false)) {
      if (open) {
        yield open;
      }
      open = { numbered, timing: numbered ? undefined : line.text, lines: [] };
    } else {
      open?.lines.push(line.text);
    }
  }
  if (open) {
    yield open;
  }
}

function toMs([hours, minutes, seconds, fraction = '']: string[]): number {
  const whole = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return whole * 1000 + Number(fraction.padEnd(3, '0').slice(0, 3));
}

function toCue(block: Block): SrtCue | null {
  const times = timing.exec(block.timing ?? '');
  if (!times) {
    return null;
  }
  const startMs = toMs(times.slice(1, 5));
  const endMs = toMs(times.slice(5));
  const { content, ruby } = readCueText(block.lines);
  return endMs > startMs && content !== ''
    ? { content, startMs, endMs, ruby }
    : null;
}

/** The cues of clean text in the file's order, with null for each malformed one. */
export function* readSrtCues(source: string): Generator<SrtCue | null> {
  for (const block of blocksOf(source)) {
    yield toCue(block);
  }
}

/** Whether text opens with a cue, as subtitles that were pasted or misnamed do. */
export function opensWithCue(source: string): boolean {
  const [first = '', second = ''] = source.slice(0, 500).match(/\S.*/g) ?? [];
  return timing.test(number.test(first.trimEnd()) ? second : first);
}
