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

export interface CostedKey {
  key: Key;
  /** By register. */
  costs: number[];
}

/** By length, the cost at which a key in hiragana all but never wins. Such keys would be a quarter of all matches. */
const HOPELESS = [0, 7 * COST_UNIT, 8.5 * COST_UNIT];

function isHopeless(
  { text, script, spelling, wordClass }: Key,
  cost: number,
): boolean {
  // A number makes up for much: the こ of 3こ.
  const mayFollowNumber = wordClass === 'counter' || wordClass === 'suffix';
  return (
    cost >= HOPELESS[text.length] &&
    script === 'hiragana' &&
    spelling.count === 0 &&
    !(mayFollowNumber && spelling.common)
  );
}

/** Costs keys that are written alike, the cheapest first. A look-up stops at the first dormant one, so only the last can be. */
export function costAlike(keys: Key[], weights: Weights): CostedKey[] {
  const costed = keys.map(key => {
    const shared =
      costOf(keyFeatures(key), weights) + (isFarFetched(key) ? DORMANT : 0);
    return {
      key,
      costs: registers.map(
        register => shared + costOf(registerFeatures(register, key), weights),
      ),
    };
  });
  const order = ({ key, costs: [everyday] }: CostedKey): number =>
    everyday + (isHopeless(key, everyday) ? DORMANT / 2 : 0);
  const awake = costed
    .sort((a, b) => order(a) - order(b))
    .filter(({ key }) => !isFarFetched(key));
  registers.forEach((_, register) => {
    const lastHope = awake.findLastIndex(
      ({ key, costs }) => !isHopeless(key, costs[register]),
    );
    awake
      .slice(lastHope + 1)
      .forEach(({ costs }) => (costs[register] += DORMANT));
  });
  return costed;
}

/** The keys' costs for each register in turn, each time after those of the runs. */
export function keyCosts(costed: CostedKey[], weights: Weights): Int16Array {
  const all = [
    ...runs.map(run => registers.map(() => costOf(runFeatures(run), weights))),
    ...costed.map(({ costs }) => costs),
  ];
  const laidOut = new Int16Array(registers.length * all.length);
  all.forEach((costs, key) =>
    costs.forEach(
      (cost, register) => (laidOut[register * all.length + key] = cost),
    ),
  );
  return laidOut;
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
