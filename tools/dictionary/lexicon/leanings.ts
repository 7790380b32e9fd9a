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
  // Before ください, 気をつけて is a verb again, not a set phrase.
  'pair phrase/て 下さい/ください': -5,
  // With nothing before it, いただきます is said over a meal.
  'pair punctuation 頂きます/いただきます': 5,
  // Subtitles contract far more than the corpora's sentences do.
  'ending casual': 1.2,
  'ending slurred casual': 0.7,
  'ending preparation': 0.7,
  // Dates and times written in kanji: 四月一日, 七時十分.
  'pair counted/月 一日/ついたち': 7,
  'pair counted/時 十分/じゅうぶん': -9,
  'pair 時/じ 十分/じゅうぶん': -9,
};

/** The words that a leaning names need a tag of their own, however rare they are. */
export const leaningTags = new Set(
  Object.keys(leanings).flatMap(feature => feature.split(' ')),
);

export function withLeanings(trained: Weights): Weights {
  const weights = new Map(trained);
  for (const [feature, leaning] of Object.entries(leanings)) {
    weights.set(feature, (trained.get(feature) ?? 0) + leaning);
  }
  return weights;
}
