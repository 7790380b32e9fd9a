/** Finds the stems of a dictionary form, and the state of the conjugation rules that each starts in. */
import { isKana } from '../text/script';
import type { WordClass } from '../token';
import type { State } from './rules';

export interface Stem {
  written: string;
  reading: string;
  state: State;
  wordClass: WordClass;
}

/** A word that ends in `tail` has a stem with `sound` in its place. */
type Change = [tail: string, sound: string, state: State];

const suru: Change[] = [
  ['する', 'す', 'su'],
  ['する', 'し', 'shi'],
  ['する', 'さ', 'sa'],
  ['する', 'せ', 'se'],
];

/** すごい is slurred to すげえ, and うまい to うめえ. */
const slurs =
  'かけ こけ ごげ がげ させ そせ たて どで なね ばべ まめ もめ られ ろれ わえ よえ やえ'
    .split(' ')
    .map(([from, to]): Change => [from + 'い', to, 'slurred']);

/** By EDICT's part-of-speech code. */
const verbs: Record<string, Change[]> = {
  v1: [['る', '', 'ichidan']],
  'v1-s': [
    ['る', '', 'kureru'],
    ['くれる', 'くん', 'nai'],
  ],
  v5u: [['う', '', 'kau']],
  'v5u-s': [['う', '', 'tou']],
  v5k: [['く', '', 'godanKu']],
  'v5k-s': [['く', '', 'iku']],
  v5g: [['ぐ', '', 'godanGu']],
  v5s: [['す', '', 'godanSu']],
  v5t: [['つ', '', 'godanTsu']],
  v5n: [['ぬ', '', 'godanNu']],
  v5b: [['ぶ', '', 'godanBu']],
  v5m: [['む', '', 'godanMu']],
  v5r: [['る', '', 'godanRu']],
  'v5r-i': [['る', '', 'aru']],
  v5aru: [['る', '', 'nasaru']],
  vk: [
    ['くる', 'く', 'plainRu'],
    ['くる', 'き', 'ki'],
    ['くる', 'け', 'ke'],
    ['くる', 'こ', 'ko'],
  ],
  'vs-i': suru,
  'vs-s': [...suru, ['する', 'さ', 'irrealis'], ['する', 'せ', 'aiseru']],
  vz: [
    ['ずる', 'ず', 'plainRu'],
    ['ずる', 'じ', 'shi'],
    ['ずる', 'ぜ', 'se'],
  ],
};

const adjectives: Record<string, Change[]> = {
  'adj-i': [['い', '', 'adjective'], ...slurs],
  'adj-ix': [
    ['いい', 'い', 'ii'],
    ['いい', 'よ', 'adjective'],
    ['よい', 'よ', 'adjective'],
  ],
};

/** By the word itself. */
const copulas: Record<string, Change[]> = {
  だ: [
    ['だ', 'だ', 'da'],
    ['だ', 'な', 'na'],
    ['だ', 'では', 'nai'],
    ['だ', 'じゃ', 'nai'],
  ],
  です: [
    ['です', 'で', 'desu'],
    ['です', 'では', 'dewa'],
    ['です', 'じゃ', 'dewa'],
  ],
  や: [['や', 'や', 'da']],
};

/** Set phrases such as お願いします, which EDICT gives no verb code. */
const phrases: Change[] = [
  ['ます', 'ま', 'masu'],
  ['ません', 'ません', 'masen'],
  ['ない', '', 'arimasen'],
  ['らない', 'り', 'arimasen'],
];

function changesOf(pos: string, written: string): [Change[], WordClass] {
  switch (pos) {
    case 'cop':
      return [copulas[written] ?? [], 'copula'];
    case 'adj-na':
      return [[['', '', 'naAdjective']], 'naAdjective'];
    // っつう is a slurred と言う, and still conjugates: っつってんだろ.
    case 'conj':
      return [[['っつう', 'っつっ', 'te']], 'conjunction'];
    case 'exp':
      return [phrases, 'expression'];
    default:
      return pos in adjectives
        ? [adjectives[pos], 'iAdjective']
        : [verbs[pos] ?? [], 'verb'];
  }
}

/** Whether the stems of this part of speech also yield the dictionary form. */
export function conjugates(pos: string): boolean {
  return pos in verbs || pos in adjectives;
}

export function stemsOf(written: string, reading: string, pos: string): Stem[] {
  const [changes, wordClass] = changesOf(pos, written);
  return changes.flatMap(([tail, sound, state]) => {
    const stem = reading.endsWith(tail) && writtenStem(written, tail, sound);
    return stem
      ? {
          written: stem,
          reading: swapTail(reading, tail, sound),
          state,
          wordClass,
        }
      : [];
  });
}

function writtenStem(
  written: string,
  tail: string,
  sound: string,
): string | undefined {
  if (written.endsWith(tail)) {
    return swapTail(written, tail, sound);
  }
  // In 来る the kanji hides the sound that changes.
  const hidden =
    sound.length === 1 && tail.length === 2 && written.endsWith(tail[1]);
  return hidden && !isKana(written.slice(-2))
    ? written.slice(0, -1)
    : undefined;
}

function swapTail(text: string, tail: string, sound: string): string {
  return text.slice(0, text.length - tail.length) + sound;
}
