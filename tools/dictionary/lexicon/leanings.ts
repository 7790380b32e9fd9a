/** Corrects the trained weights where the corpora show too few cases of a rule that holds widely. */
import type { Weights } from '../sources/figures';

const leanings: Record<string, number> = {
  // Lone kanji side by side, or in formal writing, mostly take their Chinese readings.
  'pair ~kun ~kun': -3,
  'pair ~kun ~on': -1.5,
  'pair ~kun ~otherOn': -1.5,
  'pair ~on ~kun': -1.5,
  'pair ~otherOn ~kun': -1.5,
  'formal noun kun true': -1,
  'formal noun kun false': -1,
  // 仕方がありません is 仕方がない, whatever follows.
  'ending arimasen polite': 0.8,
  // Before ください, 気をつけて is a verb again, not an exclamation.
  'pair interjection 下さい/ください': -5,
};

export function withLeanings(trained: Weights): Weights {
  const weights = new Map(trained);
  for (const [feature, leaning] of Object.entries(leanings)) {
    weights.set(feature, (trained.get(feature) ?? 0) + leaning);
  }
  return weights;
}
