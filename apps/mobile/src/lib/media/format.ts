/** Learns a media file's real type from its content, since decoders go by the name and names lie. */
import { skipTags, tagAt, type ByteSource } from './bytes';
import { findFrames } from './mp3/frames';
import { trackHandlers } from './mp4';

const HEAD_BYTES = 64 * 1024;
/** Further in, frames are more likely the sound track of a container that we cannot play. */
const MP3_START_BYTES = 2048;

export type MediaKind = 'audio' | 'video';

export interface MediaFormat {
  kind: MediaKind;
  extension: string;
}

export type FormatProblem = 'unplayable' | 'silent';
type Verdict = MediaFormat | FormatProblem;

function audio(extension: string): MediaFormat {
  return { kind: 'audio', extension };
}

async function judgeMp4(source: ByteSource, brand: string): Promise<Verdict> {
  const handlers = await trackHandlers(source);
  // An audiobook keeps its chapter pictures in a video track.
  const hasPicture = handlers.includes('vide') && !/^M4[AB]/.test(brand);
  if (!handlers.includes('soun')) {
    return hasPicture ? 'silent' : 'unplayable';
  }
  return hasPicture
    ? { kind: 'video', extension: brand === 'qt  ' ? 'mov' : 'mp4' }
    : audio('m4a');
}

/** A track's CodecID element is the byte 0x86, a length, and a name such as A_OPUS. */
function judgeMatroska(head: Uint8Array): Verdict {
  const hasCodec = (name: RegExp): boolean =>
    head.some((byte, at) => byte === 0x86 && name.test(tagAt(head, at + 2)));
  const hasPicture = hasCodec(/^V_[A-Z]{2}/);
  if (!hasCodec(/^A_[A-Z]{2}/)) {
    return hasPicture ? 'silent' : 'unplayable';
  }
  return {
    kind: hasPicture ? 'video' : 'audio',
    extension: tagAt(head, 0, 64).includes('webm') ? 'webm' : 'mkv',
  };
}

export async function judgeFormat(source: ByteSource): Promise<Verdict> {
  const head = await source.read(await skipTags(source), HEAD_BYTES);
  const opening = tagAt(head, 0, 64);
  if (/^[^]{4}(ftyp|moov|mdat|wide|free)/.test(opening)) {
    return judgeMp4(source, tagAt(head, 8));
  }
  if (opening.startsWith('\x1aE\xdf\xa3')) {
    return judgeMatroska(head);
  }
  if (opening.startsWith('RIFF')) {
    return tagAt(head, 8) === 'WAVE' ? audio('wav') : 'unplayable';
  }
  if (opening.startsWith('OggS')) {
    return /vorbis|OpusHead/.test(opening) ? audio('ogg') : 'unplayable';
  }
  if (opening.startsWith('fLaC')) {
    return audio('flac');
  }
  if (/^\xff[\xf0\xf1\xf8\xf9]/.test(opening)) {
    return audio('aac');
  }
  // Some taggers pad with more zeros than they declare.
  const start = Math.max(0, head.findIndex(Boolean));
  const frames = findFrames(head, start);
  return frames !== null && frames - start < MP3_START_BYTES
    ? audio('mp3')
    : 'unplayable';
}
