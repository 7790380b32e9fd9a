/** Adds the trained weights up into the whole-number costs that the analyser uses. */
import { COST_UNIT, DORMANT } from '@surayomi/japanese/internals';
import { groupBy } from '../collections';
import type { Weights } from '../sources/figures';
import { kanaPhraseFeatures, keyFeatures } from './features';
import { isFarFetched, type Key } from './keys';
import type { Side } from './tags';

export interface CostedKey {
  key: Key;
  cost: number;
  kanaCost: number;
}

export function costOf(features: string[], weights: Weights): number {
  return Math.round(
    -COST_UNIT *
      features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0),
  );
}

/** Costs keys that are written alike, and puts the dormant ones last. */
export function costKeys(keys: Key[], weights: Weights): CostedKey[] {
  const costed = keys.map(key => {
    const cost =
      costOf(keyFeatures(key), weights) + (isFarFetched(key) ? DORMANT : 0);
    return {
      key,
      cost,
      kanaCost: cost + costOf(kanaPhraseFeatures(key), weights),
    };
  });
  return costed.sort((a, b) => a.cost + a.kanaCost - b.cost - b.kanaCost);
}

export function connectionCosts(
  heads: Side[],
  tails: Side[],
  weights: Weights,
): Int8Array {
  const [headsWith, tailsWith] = [heads, tails].map(sides =>
    groupBy(
      sides.flatMap((side, place) =>
        side.split(' ').map(tag => ({ tag, place })),
      ),
      ({ tag }) => tag,
    ),
  );
  const sums = new Float32Array(heads.length * tails.length);
  for (const [feature, weight] of weights) {
    const [family, tailTag, headTag] = feature.split(' ');
    for (const head of (family === 'pair' && headsWith.get(headTag)) || []) {
      for (const tail of tailsWith.get(tailTag) ?? []) {
        sums[head.place * tails.length + tail.place] += weight;
      }
    }
  }
  return new Int8Array(
    sums.map(sum =>
      Math.max(-128, Math.min(127, Math.round(-COST_UNIT * sum))),
    ),
  );
}

/** The costs that the analyser adds up itself, as it meets each ending or quirk. */
export function looseCosts(weights: Weights): Record<string, number> {
  const features = [...weights.keys()].filter(feature =>
    /^(ending|quirk) /.test(feature),
  );
  return Object.fromEntries(
    features.map(feature => [feature, costOf([feature], weights)]),
  );
}
