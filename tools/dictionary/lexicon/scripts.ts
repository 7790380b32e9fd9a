/** Sorts spellings by how they look, which says much about where they stand in a sentence. */
import { isKana } from '@surayomi/japanese';
import { unvoiced } from '@surayomi/japanese/internals';
import type { Entry, Spelling } from '../entry';
import type { KanjiReadings } from './kanjiReadings';

/**
 * A lone kanji takes its usual Chinese reading (`on`) or another (`otherOn`) in a compound, and its
 * Japanese one (`kun`) by itself. A `voiced` reading, such as がいしゃ for 会社, follows another noun.
 * A longer word that ends in a `chinese` reading draws one from its suffix too: 貨物船, but 渡し船.
 */
export type Script =
  | 'hiragana'
  | 'katakana'
  | 'on'
  | 'otherOn'
  | 'kun'
  | 'voiced'
  | 'chinese'
  | 'kanji'
  | 'mixed';

export function scriptOf(
  entry: Entry,
  { written, reading }: Spelling,
  kanji: KanjiReadings,
): Script {
  const plain = unvoiced(reading);
  if (plain !== reading && plain === entry.reading) {
    return 'voiced';
  }
  if (isKana(written)) {
    return /[ァ-ヺ]/.test(written) ? 'katakana' : 'hiragana';
  }
  if (written.length > 1) {
    return /[ぁ-ゖ]$/.test(written)
      ? 'mixed'
      : kanji.endsInOn(written, reading)
        ? 'chinese'
        : 'kanji';
  }
  if (kanji.isOn(written, reading)) {
    return kanji.usual(written) === reading ? 'on' : 'otherOn';
  }
  return plain === reading ? 'kun' : 'voiced';
}
