/** The loaded lexicon: its arrays, the endings of each state, and the word behind each key. */
import { quirks } from '../analyser/match';
import { EndingTree } from '../conjugation/endings';
import { states } from '../conjugation/rules';
import { registerOf, registers } from '../text/register';
import { semiVoiced } from '../text/script';
import {
  tokenKinds,
  wordClasses,
  type TokenKind,
  type WordClass,
} from '../token';
import { FIRST_KANJI, type LexiconData } from './format';

export interface KeyWord {
  lemma: string;
  lemmaReading: string;
  /** How the key itself is read, without any ending. */
  reading: string;
  kind: TokenKind;
  wordClass: WordClass;
}

export interface Lexicon extends LexiconData {
  /** By `keyStates`. */
  endingTrees: (EndingTree | null)[];
  quirkCosts: number[];
  /** The cost of each key in a phrase like this one. */
  costsFor(phrase: string): Int16Array;
  wordOf(key: number): KeyWord;
  /** How these kanji would usually be read in a compound. Empty if that is not known of them all. */
  guessReading(kanji: string): string;
}

/** せつ and しゃ make せっしゃ, and がく and こう make がっこう. */
function joinReadings(readings: string[]): string {
  return readings
    .join(' ')
    .replace(
      /(?<=\S)(つ [かきくけこさしすせそたちつてとはひふへほ]|く [かきくけこ])/g,
      joint => `っ${semiVoiced(joint[2])}`,
    )
    .replace(/ /g, '');
}

export function createLexicon(data: LexiconData): Lexicon {
  const { strings } = data;
  const words = new Map<number, KeyWord>();

  function stringAt(at: number): string {
    return Reflect.apply(
      String.fromCharCode,
      null,
      strings.subarray(at + 1, at + 1 + strings[at]),
    );
  }

  function decode(key: number): KeyWord {
    const lemma = stringAt(data.keyLemmas[key]);
    const word = {
      lemma,
      lemmaReading: stringAt(data.keyLemmas[key] + 1 + lemma.length),
      reading: stringAt(data.keyReadings[key]),
      kind: tokenKinds[data.keyKinds[key]],
      wordClass: wordClasses[data.keyWordClasses[key]],
    };
    words.set(key, word);
    return word;
  }

  return {
    ...data,
    endingTrees: states.map(state =>
      state ? EndingTree.from(state, data.costs) : null,
    ),
    quirkCosts: quirks.map(quirk => data.costs[`quirk ${quirk}`] ?? 0),
    costsFor(phrase) {
      const first =
        registers.indexOf(registerOf(phrase)) * data.keyStates.length;
      return data.keyCosts.subarray(first, first + data.keyStates.length);
    },
    wordOf: key => words.get(key) ?? decode(key),
    guessReading(kanji) {
      const readings = kanji
        .split('')
        .map(char =>
          stringAt(data.kanjiReadings[char.charCodeAt(0) - FIRST_KANJI] ?? 0),
        );
      return readings.includes('') ? '' : joinReadings(readings);
    },
  };
}
