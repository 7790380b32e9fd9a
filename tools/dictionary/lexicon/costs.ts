/** Adds the trained weights up into the whole-number costs that the analyser uses. */
import {
  COST_UNIT,
  DORMANT,
  registers,
  runs,
} from '@surayomi/japanese/internals';
import { groupBy } from '../collections';
import type { Weights } from '../sources/figures';
import { keyFeatures, registerFeatures, runFeatures } from './features';
import { isFarFetched, type Key } from './keys';
import type { Side } from './tags';

export function costOf(features: string[], weights: Weights): number {
  return Math.round(
    -COST_UNIT *
      features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0),
  );
}

/** The keys' costs for each register in turn, each time after those of the runs. */
export function keyCosts(keys: Key[], weights: Weights): Int16Array {
  const runCosts = runs.map(run => costOf(runFeatures(run), weights));
  const shared = keys.map(
    key =>
      costOf(keyFeatures(key), weights) + (isFarFetched(key) ? DORMANT : 0),
  );
  return new Int16Array(
    registers.flatMap(register =>
      runCosts.concat(
        keys.map(
          (key, i) =>
            shared[i] + costOf(registerFeatures(register, key), weights),
        ),
      ),
    ),
  );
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
