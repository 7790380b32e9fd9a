/** Finds in the learner's message each mistake that the model quotes, since models cannot count characters. */
import type { ChatCorrection } from '@surayomi/contract';

import { isLegible } from './ask';

export interface QuotedCorrection extends Omit<ChatCorrection, 'offset'> {
  /** What stands just before `original`, which tells one は from another. */
  before: string;
}

const MOST_CORRECTIONS = 20;
const QUOTED_BEFORE = 4;

function isUseful({ original, corrected, reason }: QuotedCorrection): boolean {
  const bare = (text: string): string =>
    text.normalize('NFKC').replace(/\s/g, '');
  return (
    original !== '' &&
    bare(original) !== bare(corrected) &&
    !corrected.includes('\ufffd') &&
    isLegible(reason)
  );
}

/** Where `original` stands, or where it stands after `before` if it ever does. */
function placesOf(
  message: string,
  { before, original }: QuotedCorrection,
): number[] {
  const places = Array.from({ length: message.length }, (_, at) => at).filter(
    at => message.startsWith(original, at),
  );
  const inContext = places.filter(at =>
    message.slice(0, at).trimEnd().endsWith(before),
  );
  // A guess between several places could mark correct Japanese as wrong.
  return places.length === 1 ? places : inContext;
}

function overlap(one: ChatCorrection, other: ChatCorrection): boolean {
  return (
    one.offset < other.offset + other.original.length &&
    other.offset < one.offset + one.original.length
  );
}

/** In the message's order, and never overlapping. */
export function locateCorrections(
  message: string,
  quoted: readonly QuotedCorrection[],
): ChatCorrection[] {
  const located: ChatCorrection[] = [];
  for (const quote of quoted.filter(isUseful).slice(0, MOST_CORRECTIONS)) {
    const { original, corrected, reason } = quote;
    const correction = placesOf(message, quote)
      .map(offset => ({ offset, original, corrected, reason }))
      .find(one => !located.some(other => overlap(one, other)));
    if (correction) {
      located.push(correction);
    }
  }
  return located.sort((one, other) => one.offset - other.offset);
}

/** A correction as the model would have quoted it. */
export function quoteCorrection(
  message: string,
  { offset, ...correction }: ChatCorrection,
): QuotedCorrection {
  const before = [...message.slice(0, offset)].slice(-QUOTED_BEFORE).join('');
  return { before, ...correction };
}
