/** A phrase as written and as normalised, with the way from the offsets of one to those of the other. */
import { normalise } from '../text/respell';

export interface Phrase {
  written: string;
  text: string;
  /** Offsets in `written` by place in `text`. Undefined when the two are the same. */
  origins: number[] | undefined;
}

export function preparePhrase(written: string): Phrase {
  const normal = normalise(written);
  return { written, text: normal?.text ?? written, origins: normal?.origins };
}

/** The place in `text` of the character that holds this offset of `written`. */
export function placeOf({ origins }: Phrase, offset: number): number {
  if (!origins) {
    return offset;
  }
  let low = 0;
  for (let high = origins.length - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (origins[middle] <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
