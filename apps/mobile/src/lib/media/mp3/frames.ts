/** The frames of an MP3 file (MPEG 1, 2 and 2.5, layer III). */

const MPEG1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
/** By the header's version bits. */
const SAMPLE_RATES = [
  [11025, 12000, 8000],
  [],
  [22050, 24000, 16000],
  [44100, 48000, 32000],
];
/** Any four bytes may look like a header, but not this many in step. */
const FRAMES_IN_A_RUN = 4;
const LONGEST_FRAME = 1441;
export const LONGEST_RUN = FRAMES_IN_A_RUN * LONGEST_FRAME;

export interface Frame {
  length: number;
  sampleRate: number;
  samples: number;
  /** Offsets within the frame. */
  sideInfoAt: number;
  dataAt: number;
}

export function frameAt(bytes: Uint8Array, at: number): Frame | null {
  if (
    at + 4 > bytes.length ||
    bytes[at] !== 0xff ||
    (bytes[at + 1] & 0xe6) !== 0xe2
  ) {
    return null;
  }
  const version = (bytes[at + 1] >> 3) & 3;
  const mpeg1 = version === 3;
  const kbps = (mpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[bytes[at + 2] >> 4];
  const sampleRate = SAMPLE_RATES[version][(bytes[at + 2] >> 2) & 3];
  if (!kbps || !sampleRate) {
    return null;
  }
  const samples = mpeg1 ? 1152 : 576;
  const padding = (bytes[at + 2] >> 1) & 1;
  const mono = bytes[at + 3] >> 6 === 3;
  const sideInfoAt = bytes[at + 1] & 1 ? 4 : 6;
  const [monoSideInfo, stereoSideInfo] = mpeg1 ? [17, 32] : [9, 17];
  return {
    length: Math.floor((samples * kbps * 125) / sampleRate) + padding,
    sampleRate,
    samples,
    sideInfoAt,
    dataAt: sideInfoAt + (mono ? monoSideInfo : stereoSideInfo),
  };
}

function startsRun(bytes: Uint8Array, at: number, frames: number): boolean {
  const frame = frameAt(bytes, at);
  return (
    frame !== null &&
    (frames === 1 || startsRun(bytes, at + frame.length, frames - 1))
  );
}

/** Where the next run of frames starts. */
export function findFrames(bytes: Uint8Array, from: number): number | null {
  let at = bytes.indexOf(0xff, from);
  while (at >= 0 && !startsRun(bytes, at, FRAMES_IN_A_RUN)) {
    at = bytes.indexOf(0xff, at + 1);
  }
  return at < 0 ? null : at;
}

/**
 * A frame's sound may begin in the frames before it. At the start of a slice
 * those are gone, and a decoder would drop the frame, moving everything after
 * it earlier. This turns such frames into silence that keeps its place.
 */
export function silenceOrphans(slice: Uint8Array): void {
  let available = 0;
  let at = 0;
  for (let frame = frameAt(slice, at); frame; frame = frameAt(slice, at)) {
    const sideInfo = slice.subarray(at + frame.sideInfoAt, at + frame.dataAt);
    // How far back the sound begins is the first 9 bits in MPEG 1, and 8 otherwise.
    const shift = frame.samples === 1152 ? 7 : 8;
    if (((sideInfo[0] << 8) | sideInfo[1]) >> shift <= available) {
      return;
    }
    // Reaching as far back as it can keeps those bytes for the frames that follow.
    sideInfo.fill(0);
    sideInfo[0] = (available << shift) >> 8;
    sideInfo[1] = (available << shift) & 0xff;
    available += frame.length - frame.dataAt;
    at += frame.length;
  }
}
