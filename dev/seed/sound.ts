/** Makes a WAV file for timed phrases: a note for each character, and silence between phrases. */
import type { Span } from '../../apps/mobile/src/lib/media/time';

const SAMPLE_RATE = 16_000;
const HEADER_BYTES = 44;
const TAIL_MS = 1000;
/** The yo scale, from D4. */
const NOTES_HZ = [293.66, 329.63, 392, 440, 493.88];

export type TimedPhrase = Span & { content: string };

function sampleAt(ms: number): number {
  return Math.round((ms * SAMPLE_RATE) / 1000);
}

/** For 16-bit mono. */
function writeHeader(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, 2 * SAMPLE_RATE, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
}

function writeNote(samples: Int16Array, hertz: number): void {
  for (let at = 0; at < samples.length; at++) {
    const swell = Math.sin((Math.PI * at) / samples.length);
    samples[at] =
      8000 * swell * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);
  }
}

export function humPhrases(
  phrases: readonly TimedPhrase[],
): Uint8Array<ArrayBuffer> {
  const lengthMs = Math.max(...phrases.map(({ endMs }) => endMs)) + TAIL_MS;
  const bytes = new Uint8Array(HEADER_BYTES + 2 * sampleAt(lengthMs));
  const samples = new Int16Array(bytes.buffer, HEADER_BYTES);
  writeHeader(bytes);
  for (const { content, startMs, endMs } of phrases) {
    const edge = (at: number): number =>
      sampleAt(startMs + ((endMs - startMs) * at) / content.length);
    for (let at = 0; at < content.length; at++) {
      writeNote(
        samples.subarray(edge(at), edge(at + 1)),
        NOTES_HZ[content.charCodeAt(at) % NOTES_HZ.length],
      );
    }
  }
  return bytes;
}
