/** Lays out the table of words that keep each other company. */
import type { LexiconArrays } from '@surayomi/japanese/internals';
import type { Entry } from '../entry';
import type { Weights } from '../sources/figures';
import { costOf } from './costs';

const FAMILY = 'near ';

export function companionFeature(one: Entry, other: Entry): string {
  return FAMILY + [one.id, other.id].sort().join('|');
}

/** `lemmaPlaces` has the place of each entry's lemma in the lexicon's strings, by the entry's id. */
export function companionTable(
  weights: Weights,
  lemmaPlaces: Map<string, number>,
): Pick<LexiconArrays, 'companionPairs' | 'companionCosts'> {
  const rows = [...weights.keys()]
    .filter(feature => feature.startsWith(FAMILY))
    .map(feature => ({
      pair: feature
        .slice(FAMILY.length)
        .split('|')
        .flatMap(id => lemmaPlaces.get(id) ?? [])
        .sort((a, b) => a - b),
      cost: costOf([feature], weights),
    }))
    .filter(({ pair }) => pair.length === 2)
    .sort((a, b) => a.pair[0] - b.pair[0] || a.pair[1] - b.pair[1]);
  return {
    companionPairs: new Uint32Array(rows.flatMap(row => row.pair)),
    companionCosts: new Int8Array(rows.map(row => row.cost)),
  };
}
