/** Sorts spellings by how they look, which says much about where they stand in a sentence. */
import { isKana, toHiragana } from '@surayomi/japanese';
import { unvoiced } from '@surayomi/japanese/internals';
import type { KanjiEntry } from '../../../apps/mobile/src/db/dictionary/dictionary';
import type { Spelling } from '../entry';

/**
 * A lone kanji takes its Chinese reading (`on`) in a compound and its Japanese one (`kun`) by itself,
 * or that one `voiced` after another noun.
 */
export type Script =
  'hiragana' | 'katakana' | 'on' | 'kun' | 'voiced' | 'kanji' | 'mixed';

export function createScriptOf(
  kanji: KanjiEntry[],
): (spelling: Spelling) => Script {
  const onReadings = new Map(
    kanji.map(({ char, onReadings: readings }) => [
      char,
      readings.map(toHiragana),
    ]),
  );
  return ({ written, reading }) => {
    if (isKana(written)) {
      return /[ァ-ヺ]/.test(written) ? 'katakana' : 'hiragana';
    }
    if (written.length > 1) {
      return /[ぁ-ゖ]$/.test(written) ? 'mixed' : 'kanji';
    }
    if (onReadings.get(written)?.includes(reading)) {
      return 'on';
    }
    return unvoiced(reading) === reading ? 'kun' : 'voiced';
  };
}
