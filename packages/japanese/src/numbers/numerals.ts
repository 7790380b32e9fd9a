/** Recognises numerals in digits or kanji, and reads them aloud. */

const KANJI_DIGITS = '〇一二三四五六七八九';
export const KANJI_NUMERALS = `${KANJI_DIGITS}十百千万億兆`;

const digits = [
  '',
  'いち',
  'に',
  'さん',
  'よん',
  'ご',
  'ろく',
  'なな',
  'はち',
  'きゅう',
];
const units: Record<string, string> = {
  〇: 'れい',
  十: 'じゅう',
  百: 'ひゃく',
  千: 'せん',
  万: 'まん',
  億: 'おく',
  兆: 'ちょう',
};
const soundChanges: Record<string, string> = {
  三百: 'さんびゃく',
  六百: 'ろっぴゃく',
  八百: 'はっぴゃく',
  一千: 'いっせん',
  三千: 'さんぜん',
  八千: 'はっせん',
  一兆: 'いっちょう',
  八兆: 'はっちょう',
  十兆: 'じゅっちょう',
  四五: 'しご',
};
const syllables = new RegExp(`${Object.keys(soundChanges).join('|')}|.`, 'g');

/** 2024 gives 二千二十四. */
function withUnits(number: string): string {
  const groups = number
    .replace(/\B(?=(\d{4})+$)/g, ' ')
    .split(' ')
    .reverse();
  const spelt = groups.map((group, i) => {
    const places = [...group.padStart(4, '0')].map((digit, place) => {
      const unit = '千百十'.charAt(place);
      return digit === '0'
        ? ''
        : (digit === '1' && unit ? '' : KANJI_DIGITS[Number(digit)]) + unit;
    });
    return Number(group) ? places.join('') + ['', '万', '億', '兆'][i] : '';
  });
  return spelt.reverse().join('') || '〇';
}

/** Empty for what is not read as one whole number, such as 3.14 or 007. */
export function numeralReading(numeral: string): string {
  const plain = numeral
    .replace(/,/g, '')
    // 一九八四 is written place by place, while 二三 is "two or three".
    .replace(/[〇一二三四五六七八九]{3,}|[一二三四五六七八九]〇/g, run =>
      [...run].map(digit => KANJI_DIGITS.indexOf(digit)).join(''),
    );
  if (/\.|^0\d|\d{17}/.test(plain)) {
    return '';
  }
  return plain
    .replace(/\d+/g, withUnits)
    .replace(
      syllables,
      part =>
        soundChanges[part] ?? units[part] ?? digits[KANJI_DIGITS.indexOf(part)],
    );
}
