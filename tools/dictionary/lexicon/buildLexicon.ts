/** Builds lexicon.bin from the keys and the trained weights. */
import { tokenKinds, wordClasses } from '@surayomi/japanese';
import {
  exits,
  packLexicon,
  runs,
  states,
  type Run,
} from '@surayomi/japanese/internals';
import { groupBy, Numbering } from '../collections';
import type { Weights } from '../sources/figures';
import {
  connectionCosts,
  costKeys,
  costOf,
  looseCosts,
  type CostedKey,
} from './costs';
import { runFeatures } from './features';
import type { Key } from './keys';
import { StringPool } from './stringPool';
import { exitSide, headOf, runSide, tailOf, type Side } from './tags';
import { buildTrie } from './trie';

interface Arranged {
  bases: Int32Array;
  labels: Uint16Array;
  firstKeys: Uint32Array;
  costed: CostedKey[];
}

/** Builds the trie, and puts the keys in the order of its nodes. */
function arrange(keys: Key[], weights: Weights): Arranged {
  const byText = groupBy(keys, key => key.text);
  const texts = [...byText.keys()].sort();
  const { bases, labels, nodes } = buildTrie(texts);
  const textAt = new Int32Array(labels.length + 1).fill(-1);
  nodes.forEach((node, i) => (textAt[node] = i));
  const costed: CostedKey[] = [];
  const firstKeys = new Uint32Array(textAt.length);
  textAt.forEach((i, node) => {
    firstKeys[node] = runs.length + costed.length;
    if (i >= 0) {
      costed.push(...costKeys(byText.get(texts[i]) ?? [], weights));
    }
  });
  return { bases, labels, firstKeys, costed };
}

/** Also gives the keys by their number in the lexicon. The first numbers belong to the runs. */
export function buildLexicon(
  keys: Key[],
  weights: Weights,
  version: string,
): { bytes: Uint8Array; keys: (Key | undefined)[] } {
  const { costed, ...trie } = arrange(keys, weights);
  const [heads, tails] = [new Numbering<Side>(), new Numbering<Side>()];
  const pool = new StringPool();
  const column = (
    ofRun: (run: Run) => number,
    ofKey: (key: CostedKey) => number,
  ): number[] => runs.map(ofRun).concat(costed.map(ofKey));
  const runCost = (run: Run): number => costOf(runFeatures(run), weights);
  const none = (): number => 0;

  const columns = {
    keyCosts: new Int16Array(column(runCost, ({ cost }) => cost)),
    keyKanaCosts: new Int16Array(column(runCost, ({ kanaCost }) => kanaCost)),
    keyStates: new Uint8Array(
      column(none, ({ key }) => states.indexOf(key.state)),
    ),
    keyWordClasses: new Uint8Array(
      column(
        run =>
          wordClasses.indexOf(run.kind === 'numeral' ? 'numeral' : 'other'),
        ({ key }) => wordClasses.indexOf(key.wordClass),
      ),
    ),
    keyKinds: new Uint8Array(
      column(
        run => tokenKinds.indexOf(run.kind),
        ({ key }) => tokenKinds.indexOf(key.kind),
      ),
    ),
    keyHeads: new Uint16Array(
      column(
        run => heads.of(runSide(run)),
        ({ key }) => heads.of(headOf(key)),
      ),
    ),
    keyTails: new Uint16Array(
      column(
        run => tails.of(runSide(run)),
        ({ key }) => (key.state ? 0 : tails.of(tailOf(key))),
      ),
    ),
    keyLemmas: new Uint32Array(
      column(none, ({ key }) => pool.lemmaOf(key.entry)),
    ),
    keyReadings: new Uint32Array(
      column(none, ({ key }) => pool.readingOf(key)),
    ),
    exitTails: new Uint16Array(exits.map(exit => tails.of(exitSide(exit)))),
  };
  const bytes = packLexicon(
    { version, tailCount: tails.items.length, costs: looseCosts(weights) },
    {
      ...trie,
      ...columns,
      connections: connectionCosts(heads.items, tails.items, weights),
      strings: pool.toArray(),
    },
  );
  return {
    bytes,
    keys: [...runs.map(() => undefined), ...costed.map(({ key }) => key)],
  };
}
