/** Proposes the matches in a sentence just as the analyser would, each with the key that it stands for. */
import {
  createLexicon,
  createLookUp,
  createMatcher,
  matchStray,
  tokenOf,
  unpackLexicon,
  type Ending,
  type Match,
} from '@surayomi/japanese/internals';
import { buildLexicon } from '../dictionary/lexicon/buildLexicon';
import type { KanjiReadings } from '../dictionary/lexicon/kanjiReadings';
import type { Key } from '../dictionary/lexicon/keys';

export interface Candidate extends Match {
  /** Undefined for a run. */
  word: Key | undefined;
  quirk: number;
}

export interface Proposer {
  /** By their number in the lexicon. */
  keys: (Key | undefined)[];
  readingOf(text: string, match: Match): string;
  /** Every match that a path can reach, in order of start. */
  reachable(text: string): Candidate[];
  /** The matches at any start, dormant ones included. */
  anywhere(text: string): (start: number) => Candidate[];
}

export function createProposer(allKeys: Key[], kanji: KanjiReadings): Proposer {
  const { bytes, keys } = buildLexicon(allKeys, kanji, new Map(), 'untrained');
  const lexicon = createLexicon(unpackLexicon(bytes));

  function matcher(
    text: string,
    withDormant: boolean,
  ): (start: number) => Candidate[] {
    const matchAt = createMatcher(
      createLookUp(lexicon, lexicon.keyCosts, withDormant),
      text,
    );
    return start => {
      const found: Candidate[] = [];
      const add = (
        end: number,
        key: number,
        ending: Ending,
        quirk: number,
      ): void => {
        found.push({ start, end, key, ending, quirk, word: keys[key] });
      };
      matchAt(start, add);
      if (found.length === 0) {
        matchStray(text, start, add);
      }
      return found;
    };
  }

  return {
    keys,
    readingOf: (text, match) =>
      tokenOf(lexicon, { text, written: text, origins: undefined }, match)
        .reading,
    anywhere: text => matcher(text, true),
    reachable(text) {
      const at = matcher(text, false);
      const reached = new Set([0]);
      const candidates: Candidate[] = [];
      for (let start = 0; start < text.length; start++) {
        for (const candidate of reached.has(start) ? at(start) : []) {
          reached.add(candidate.end);
          candidates.push(candidate);
        }
      }
      return candidates;
    },
  };
}
