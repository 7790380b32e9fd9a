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
  'ending completion+polite': 2,
  'pair CLIPPED の/の': 2,
  // Nor do they have much Kansai speech.
  'ending kansai': 0.5,
  'ending favour+kansai': -1.5,
  'tag ksb': 2,
  'pair UNLESS expression': 3,
  // The classical し of 高し and 失われし must not take that of 石 or する in kana.
  'ending adjective literary': -2,
  'ending past+attributive': -1.5,
  // Hiragana is a name only where no words fit. A title follows no verb, and a particle no prefix.
  'run kanaName': -9,
  'pair kanaName ちゃん/ちゃん': 2,
  'pair kanaName 君/くん': 2,
  'pair predicate 君/くん': -4,
  'pair conjugated 君/くん': -4,
  'pair conjugated ちゃん/ちゃん': -4,
  'pair prefix particle': -3,
  // A foreign name takes a suffix in its Chinese reading: バルト海, カナダ人.
  'pair ~katakana ~kun': -1,
  'pair ~katakana 人/じん': 2,
  // An everyday word in unusual kanji is likelier than a rare word that is read as they suggest: 吃驚, 真赤, 提灯.
  'tag rare': -2,
  'marks kanji listed true false 1 false': 1.5,
  'marks kanji listed uk true false 1 false': 1.5,
  'marks kanji listed uk true true 0 false': 1.5,
  'marks kanji listed uk false false 1 false': 1,
  // A reading that the corpora never show gives way to one that longer words use.
  'doubt 1': -1.3,
  'doubt 2': -1.8,
  'doubt 3': -2.5,
  // 辛い is つらい unless food is near.
  'word 辛い つらい 辛い つらい': 1.25,
  'near 料理 りょうり|辛い からい': 2,
  'near 味 あじ|辛い からい': 2,
  // A potential belongs to its verb, though the corpus gives this one its own entry.
  'word 使える つかえる 使える つかえる': -8,
  // Before a year, 前 is BC.
  'pair 前/ぜん digits': 3,
  // After a number these are counters: 4人前, 第12話.
  'pair numeral 人前/ひとまえ': -5,
  'pair numeral 話/はなし': -3,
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
