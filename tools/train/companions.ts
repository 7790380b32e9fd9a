/** Finds the pairs of words that stand near each other far more often than chance would have it. */
import {
  COMPANION_REACH,
  companionClasses,
} from '@surayomi/japanese/internals';
import type { Entry } from '../dictionary/entry';
import { companionFeature } from '../dictionary/lexicon/companions';
import type { Weights } from '../dictionary/sources/figures';
import type { Use } from './uses';

/** Taken off each count and added to each expectation, so that a chance meeting says little. */
const DISCOUNT = 0.8;
const DOUBT = 0.15;
const LEAST_WEIGHT = 1;

/** `sentences` has the uses in each. A pair's weight is its smoothed pointwise mutual information. */
export function companionWeights(sentences: Use[][]): Weights {
  const pairs = new Map<string, { one: Entry; other: Entry; count: number }>();
  let total = 0;
  for (const uses of sentences) {
    const words = uses
      .filter(({ key }) => companionClasses.includes(key.wordClass))
      .map(({ key }) => key.entry);
    total += words.length;
    words.forEach((one, i) => {
      for (const other of words.slice(i + 1, i + 1 + COMPANION_REACH)) {
        const feature = companionFeature(one, other);
        pairs.set(feature, {
          one,
          other,
          count: (pairs.get(feature)?.count ?? 0) + 1,
        });
      }
    });
  }
  const weights: Weights = new Map();
  for (const [feature, { one, other, count }] of pairs) {
    const expected = (COMPANION_REACH * one.count * other.count) / total;
    const weight = Math.log((count - DISCOUNT + DOUBT) / (expected + DOUBT));
    if (weight >= LEAST_WEIGHT && one !== other) {
      weights.set(feature, weight);
    }
  }
  return weights;
}
