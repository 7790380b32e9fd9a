/** Builds lexicon.bin from the keys and the trained weights. */
import { tokenKinds, wordClasses } from '@surayomi/japanese';
import {
  exits,
  packLexicon,
  runs,
  states,
  type LexiconArrays,
  type Run,
} from '@surayomi/japanese/internals';
import { groupBy, Numbering } from '../collections';
import type { Weights } from '../sources/figures';
import { companionTable } from './companions';
import {
  connectionCosts,
  costAlike,
  keyCosts,
  looseCosts,
  type CostedKey,
} from './costs';
import type { KanjiReadings } from './kanjiReadings';
import type { Key } from './keys';
import { StringPool } from './stringPool';
import { exitSide, headOf, runSide, tailOf, type Side } from './tags';
import { buildTrie } from './trie';

/** Builds the trie, and puts the keys in the order of its nodes. */
function arrange(
  unordered: Key[],
  weights: Weights,
  pool: StringPool,
): Pick<LexiconArrays, 'bases' | 'labels' | 'firstKeys'> & {
  costed: CostedKey[];
} {
  const byText = groupBy(unordered, key => key.text);
  const texts = [...byText.keys()].sort();
  const { bases, labels, nodes } = buildTrie(texts, text => pool.placeOf(text));
  const textAt = new Int32Array(labels.length + 1).fill(-1);
  nodes.forEach((node, i) => (textAt[node] = i));
  const costed: CostedKey[] = [];
  const firstKeys = new Uint32Array(textAt.length);
  textAt.forEach((i, node) => {
    firstKeys[node] = runs.length + costed.length;
    if (i >= 0) {
      costed.push(...costAlike(byText.get(texts[i]) ?? [], weights));
    }
  });
  return { bases, labels, firstKeys, costed };
}

/** Also gives the keys by their number in the lexicon. The first numbers belong to the runs. */
export function buildLexicon(
  unordered: Key[],
  kanji: KanjiReadings,
  weights: Weights,
  version: string,
): { bytes: Uint8Array; keys: (Key | undefined)[] } {
  const pool = new StringPool();
  const { costed, ...trie } = arrange(unordered, weights, pool);
  const keys = costed.map(({ key }) => key);
  const [heads, tails] = [new Numbering<Side>(), new Numbering<Side>()];
  const column = (
    ofRun: (run: Run) => number,
    ofKey: (key: Key) => number,
  ): number[] => runs.map(ofRun).concat(keys.map(ofKey));
  const none = (): number => 0;

  const columns = {
    keyCosts: keyCosts(costed, weights),
    keyStates: new Uint8Array(column(none, key => states.indexOf(key.state))),
    keyWordClasses: new Uint8Array(
      column(
        run =>
          wordClasses.indexOf(run.kind === 'numeral' ? 'numeral' : 'other'),
        key => wordClasses.indexOf(key.wordClass),
      ),
    ),
    keyKinds: new Uint8Array(
      [...runs, ...keys].map(({ kind }) => tokenKinds.indexOf(kind)),
    ),
    keyHeads: new Uint16Array(
      column(
        run => heads.of(runSide(run)),
        key => heads.of(headOf(key)),
      ),
    ),
    keyTails: new Uint16Array(
      column(
        run => tails.of(runSide(run)),
        key => (key.state ? 0 : tails.of(tailOf(key))),
      ),
    ),
    keyLemmas: new Uint32Array(column(none, key => pool.lemmaOf(key.entry))),
    keyReadings: new Uint32Array(column(none, key => pool.readingOf(key))),
    exitTails: new Uint16Array(exits.map(exit => tails.of(exitSide(exit)))),
    kanjiReadings: new Uint32Array(
      kanji.allUsual().map(reading => pool.placeOf(reading)),
    ),
  };
  const bytes = packLexicon(
    { version, tailCount: tails.items.length, costs: looseCosts(weights) },
    {
      ...trie,
      ...columns,
      ...companionTable(weights, pool.places),
      connections: connectionCosts(heads.items, tails.items, weights),
      strings: pool.toArray(),
    },
  );
  return { bytes, keys: [...runs.map(() => undefined), ...keys] };
}
