/** Tells the scripts of Japanese apart, and converts between the two kana. */

/** Ranges for use inside a character class, with the `u` flag. */
export const KANJI =
  '\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
export const HIRAGANA = 'ぁ-ゖ';
export const KATAKANA = 'ァ-ヺ';

const oneKanji = new RegExp(`^[${KANJI}]$`, 'u');
const everyKanji = new RegExp(`[${KANJI}]`, 'gu');
const onlyKana = new RegExp(`^[${HIRAGANA}${KATAKANA}ー・]+$`);
const KANA_DISTANCE = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

export function isKanji(char: string): boolean {
  return oneKanji.test(char);
}

/** Each kanji in order, repeats included. */
export function kanjiIn(text: string): string[] {
  return text.match(everyKanji) ?? [];
}

export function isKana(text: string): boolean {
  return onlyKana.test(text);
}

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE),
  );
}

/** Puts ゛ on the first kana, if it can take one: ほん gives ぼん. */
export function voiced(kana: string): string {
  return withMark(kana, '\u3099');
}

/** Puts ゜ on the first kana, if it can take one: ほん gives ぽん. */
export function semiVoiced(kana: string): string {
  return /^[はひふへほ]/.test(kana) ? withMark(kana, '\u309a') : kana;
}

/** Takes either mark off the first kana. */
export function unvoiced(kana: string): string {
  return /^[が-どば-ぽガ-ドバ-ポ]/.test(kana) ? withMark(kana, '') : kana;
}

/** Takes the marks off every kana, to compare readings whatever their voicing. */
export function withoutVoicing(kana: string): string {
  return kana.normalize('NFD').replace(/[\u3099\u309a]/g, '');
}

function withMark(kana: string, mark: string): string {
  const first = (kana.normalize('NFD').charAt(0) + mark).normalize('NFC');
  return first.length === 1 ? first + kana.slice(1) : kana;
}
