/** Field schemas that several requests and rows share. */
import { z } from 'zod';

const surrogatePair = /[\ud800-\udbff][\udc00-\udfff]/g;

/** The length as a reader counts it: 𠮟 is one character, not two. */
export function countCharacters(text: string): number {
  return text.length - (text.match(surrogatePair)?.length ?? 0);
}

/** A string of `min` to `max` code points. */
export function boundedText(min: number, max: number): z.ZodString {
  return z.string().refine(text => {
    const length = countCharacters(text);
    return min <= length && length <= max;
  }, `Expected ${min} to ${max} characters`);
}

export const id = z.guid();
export const instant = z.iso.datetime({ offset: true });
