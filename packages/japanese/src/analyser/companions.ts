/** Settles between words that are written alike by the words near them: ひく is 弾く near ピアノ, and 引く near 辞書. */
import type { Lexicon } from '../lexicon/lexicon';
import { wordClasses, type WordClass } from '../token';
import type { Match } from './match';

/** The words that carry a sentence's meaning, and how many of them on either side count as near. */
export const companionClasses: readonly WordClass[] = [
  'noun',
  'verb',
  'iAdjective',
  'naAdjective',
];
export const COMPANION_REACH = 2;

const keepsCompany = wordClasses.map(wordClass =>
  companionClasses.includes(wordClass),
);

/** Another word for the same stretch, and how much dearer the path through it was. */
export interface Rival {
  match: Match;
  margin: number;
}

function pairCost(
  { companionPairs, companionCosts }: Lexicon,
  one: number,
  other: number,
): number {
  const first = Math.min(one, other);
  const second = Math.max(one, other);
  for (let low = 0, high = companionCosts.length; low < high;) {
    const middle = Math.floor((low + high) / 2);
    const order =
      companionPairs[2 * middle] - first ||
      companionPairs[2 * middle + 1] - second;
    if (order === 0) {
      return companionCosts[middle];
    }
    if (order < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return 0;
}

/** Swaps a match of the path for a rival whose companions outweigh its margin. */
export function heedCompanions(
  lexicon: Lexicon,
  path: Match[],
  rivalsAt: (place: number) => Rival[] | undefined,
): Match[] {
  const { keyLemmas, keyWordClasses } = lexicon;
  const settled = path.slice();
  const places: number[] = [];
  for (let place = 0; place < path.length; place++) {
    if (keepsCompany[keyWordClasses[path[place].key]]) {
      places.push(place);
    }
  }

  function companyCost(key: number, index: number): number {
    let cost = 0;
    for (
      let near = Math.max(0, index - COMPANION_REACH);
      near <= index + COMPANION_REACH && near < places.length;
      near++
    ) {
      cost +=
        near === index
          ? 0
          : pairCost(
              lexicon,
              keyLemmas[key],
              keyLemmas[settled[places[near]].key],
            );
    }
    return cost;
  }

  places.forEach((place, index) => {
    const rivals = rivalsAt(place);
    if (!rivals) {
      return;
    }
    let least = companyCost(path[place].key, index);
    for (const { match, margin } of rivals) {
      const cost = margin + companyCost(match.key, index);
      if (cost < least) {
        least = cost;
        settled[place] = match;
      }
    }
  });
  return settled;
}
