/** Reads parts of a file that is too large to hold. */

export interface ByteSource {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** The signatures of media formats are short runs of ASCII. */
export function tagAt(bytes: Uint8Array, offset: number, length = 4): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** A big-endian number. */
export function numberAt(
  bytes: Uint8Array,
  offset: number,
  length: number,
  base = 256,
): number {
  return bytes
    .subarray(offset, offset + length)
    .reduce((sum, byte) => sum * base + byte, 0);
}

const ID3_HEADER = 10;

/** Where the sound starts, after any ID3 tags. Cover art can make them megabytes long. */
export async function skipTags(
  source: ByteSource,
  offset = 0,
): Promise<number> {
  const header = await source.read(offset, ID3_HEADER);
  return tagAt(header, 0, 3) === 'ID3'
    ? skipTags(source, offset + ID3_HEADER + numberAt(header, 6, 4, 128))
    : offset;
}
