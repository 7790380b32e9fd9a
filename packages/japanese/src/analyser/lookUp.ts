/** Finds the dictionary words that start at one place in a text, with every ending that follows their stems. */
import {
  FIRST_KANA,
  KANA_COUNT,
  noEnding,
  type EndingTree,
} from '../conjugation/endings';
import { DORMANT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { quirks, type OnMatch } from './match';

export type LookUp = (text: string, start: number, onMatch: OnMatch) => void;

const BARE_STEM = quirks.indexOf('bareStem');

/** This is the analyser's inner loop. Phones interpret it, so it counts with indexes and allocates nothing. */
export function createLookUp(
  lexicon: Lexicon,
  keyCosts: Int16Array,
  withDormant: boolean,
): LookUp {
  const { bases, labels, firstKeys, strings, keyStates, endingTrees } = lexicon;
  const costLimit = withDormant ? 2 * DORMANT : DORMANT / 2;

  function matchEndings(
    text: string,
    start: number,
    stemEnd: number,
    key: number,
    onMatch: OnMatch,
  ): void {
    let tree = endingTrees[keyStates[key]];
    for (let end = stemEnd; tree; end++) {
      const { endings } = tree;
      for (let i = 0; i < endings.length; i++) {
        const ending = endings[i];
        if (!ending.onlyBefore || ending.onlyBefore.includes(text[end])) {
          onMatch(end, key, ending, end - start === 1 ? BARE_STEM : 0);
        }
      }
      const branch = text.charCodeAt(end) - FIRST_KANA;
      if (!(branch >= 0 && branch < KANA_COUNT)) {
        return;
      }
      const next: EndingTree | null | undefined = tree.branches[branch];
      tree = next === undefined ? tree.grow(branch) : next;
    }
  }

  return (text, start, onMatch) => {
    const { length } = text;
    for (let base = bases[0], end = start; base > 0 && end < length;) {
      const code = text.charCodeAt(end++);
      const node = base + code;
      // Free slots are labelled 0, which a text may also hold.
      if (labels[node] !== code || code === 0) {
        return;
      }
      base = bases[node];
      if (base < 0) {
        for (let i = 1; i <= strings[-base]; i++) {
          if (strings[i - base] !== text.charCodeAt(end++)) {
            return;
          }
        }
      }
      const last = firstKeys[node + 1];
      for (
        let key = firstKeys[node];
        key < last && keyCosts[key] < costLimit;
        key++
      ) {
        if (keyStates[key] === 0) {
          onMatch(end, key, noEnding, 0);
        } else {
          matchEndings(text, start, end, key, onMatch);
        }
      }
    }
  };
}
