/** Maps an MP3's time to its bytes. The format has no index, so every frame is counted once. */
import { skipTags, tagAt, type ByteSource } from '../bytes';
import type { Span } from '../time';
import {
  findFrames,
  frameAt,
  LONGEST_RUN,
  silenceOrphans,
  type Frame,
} from './frames';

const CHUNK_BYTES = 1024 * 1024;
const FRAMES_PER_ENTRY = 64;
/** The silence that LAME and the decoder add, which players skip when a file has LAME's header. */
const DELAY_SAMPLES = 1105;
/** A slice's first frames are silent, for longest at the lowest bit rates. */
const LEAD_IN_MS = 750;

export interface SeekTable {
  durationMs: number;
  /** When the first entry starts: zero, or a little before. */
  originMs: number;
  msPerEntry: number;
  /** Where each entry starts, and then where the last one ends. */
  offsets: number[];
}

type Visit = (
  frame: Frame,
  offset: number,
  chunk: Uint8Array,
  at: number,
) => void;

/** Steps over whatever is not a frame, such as the tags between joined files. */
async function forEachFrame(source: ByteSource, visit: Visit): Promise<void> {
  let inStep = false;
  for (let base = await skipTags(source); base < source.size;) {
    const chunk = await source.read(base, CHUNK_BYTES + LONGEST_RUN);
    let at = 0;
    while (at < CHUNK_BYTES) {
      const frame = inStep ? frameAt(chunk, at) : null;
      if (frame && at + frame.length <= chunk.length) {
        visit(frame, base + at, chunk, at);
        at += frame.length;
      } else {
        const next = findFrames(chunk, at);
        inStep = next !== null;
        at = next ?? CHUNK_BYTES;
      }
    }
    base += at;
  }
}

export async function buildSeekTable(source: ByteSource): Promise<SeekTable> {
  const offsets: number[] = [];
  let frames = 0;
  let end = 0;
  let frameMs = 0;
  let originMs = 0;
  await forEachFrame(source, (frame, offset, chunk, at) => {
    if (frameMs === 0) {
      frameMs = (1000 * frame.samples) / frame.sampleRate;
      if (/Xing|Info/.test(tagAt(chunk, at + frame.dataAt - 2, 6))) {
        originMs = (-1000 * DELAY_SAMPLES) / frame.sampleRate;
        return;
      }
    }
    if (frames++ % FRAMES_PER_ENTRY === 0) {
      offsets.push(offset);
    }
    end = offset + frame.length;
  });
  return {
    durationMs: originMs + frames * frameMs,
    originMs,
    msPerEntry: FRAMES_PER_ENTRY * frameMs,
    offsets: [...offsets, end],
  };
}

/** A short MP3 of its own, and where it lies in the whole. */
export interface Slice extends Span {
  bytes: Uint8Array;
}

/** The smallest slice in which all of `span` can be heard. */
export async function cutSlice(
  source: ByteSource,
  { durationMs, originMs, msPerEntry, offsets }: SeekTable,
  span: Span,
): Promise<Slice> {
  const entryAt = (ms: number): number => (ms - originMs) / msPerEntry;
  const first = Math.max(0, Math.floor(entryAt(span.startMs - LEAD_IN_MS)));
  const last = Math.min(offsets.length - 1, Math.ceil(entryAt(span.endMs)));
  const bytes = await source.read(
    offsets[first],
    offsets[last] - offsets[first],
  );
  silenceOrphans(bytes);
  return {
    bytes,
    startMs: originMs + first * msPerEntry,
    endMs: Math.min(durationMs, originMs + last * msPerEntry),
  };
}
