/** The fewest words that take a text to its next level of comprehension. */
import { IDEAL_RANGE } from '../library/recommendation';
import { comprehension } from '../reading/comprehension';

const TARGETS = [IDEAL_RANGE.best, IDEAL_RANGE.max];

export interface Goal {
  /** How many words to learn. */
  size: number;
  /** The text's comprehension once they are known. */
  figure: number;
}

/** `counts` has the tokens of each word not yet known, the largest first. Past the last target, the goal is all of them. */
export function nextGoal(
  { knownCount, wordCount }: { knownCount: number; wordCount: number },
  counts: readonly number[],
): Goal {
  let known = knownCount;
  let size = 0;
  const figure = (): number => comprehension(known, wordCount) ?? 0;
  const target = TARGETS.find(percent => percent > figure()) ?? Infinity;
  while (size < counts.length && figure() < target) {
    known += counts[size++];
  }
  return { size, figure: figure() };
}
