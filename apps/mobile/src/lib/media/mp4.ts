/** Finds what kinds of track an MP4, M4A or QuickTime file holds. */
import { numberAt, tagAt, type ByteSource } from './bytes';

/** The offsets of a box's content. */
interface Box {
  from: number;
  to: number;
}

/** A box that runs past its parent means a file cut short, which has nothing to offer. */
async function boxesNamed(
  source: ByteSource,
  parent: Box,
  name: string,
): Promise<Box[]> {
  const found: Box[] = [];
  for (let at = parent.from; at + 8 <= parent.to;) {
    const header = await source.read(at, 16);
    const type = tagAt(header, 4);
    const stated = numberAt(header, 0, 4);
    const size =
      stated === 1 ? numberAt(header, 8, 8) : stated || parent.to - at;
    const broken = size < 8 || at + size > parent.to;
    if (broken && (type === name || type === 'mdat')) {
      return [];
    }
    // Cameras append data of their own, and a fragmented file has thousands of `moof`.
    if (broken || type === 'moof') {
      break;
    }
    if (type === name) {
      found.push({ from: at + (stated === 1 ? 16 : 8), to: at + size });
    }
    at += size;
  }
  return found;
}

/** `soun` for sound, `vide` for a picture. */
export async function trackHandlers(source: ByteSource): Promise<string[]> {
  let boxes = [{ from: 0, to: source.size }];
  for (const name of ['moov', 'trak', 'mdia', 'hdlr']) {
    const inner = boxes.map(box => boxesNamed(source, box, name));
    boxes = (await Promise.all(inner)).flat();
  }
  return Promise.all(
    boxes.map(async box => tagAt(await source.read(box.from + 8, 4), 0)),
  );
}
