/** The loaded lexicon: its arrays, the endings of each state, and the word behind each key. */
import { quirks } from '../analyser/match';
import { EndingTree } from '../conjugation/endings';
import { states } from '../conjugation/rules';
import {
  tokenKinds,
  wordClasses,
  type TokenKind,
  type WordClass,
} from '../token';
import type { LexiconData } from './format';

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
  wordOf(key: number): KeyWord;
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
    wordOf: key => words.get(key) ?? decode(key),
  };
}
