/** The letters of Japanese, for patterns that look for them. */

/** For use inside a character class. 〓 stands for a kanji that the file could not encode. */
export const KANJI =
  '\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}々〆〇ヶ〓';
export const KANA = 'ぁ-ゖゝゞァ-ヺーヽヾ';

const japanese = new RegExp(`[${KANJI}${KANA}ｦ-ﾝ]`, 'u');

export function hasJapanese(text: string): boolean {
  return japanese.test(text);
}
