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
import { connectionCosts, keyCosts, looseCosts } from './costs';
import type { KanjiReadings } from './kanjiReadings';
import { isFarFetched, type Key } from './keys';
import { StringPool } from './stringPool';
import { exitSide, headOf, runSide, tailOf, type Side } from './tags';
import { buildTrie } from './trie';

/** Builds the trie, and puts the keys in the order of its nodes. */
function arrange(
  unordered: Key[],
  pool: StringPool,
): Pick<LexiconArrays, 'bases' | 'labels' | 'firstKeys'> & { keys: Key[] } {
  const byText = groupBy(unordered, key => key.text);
  const texts = [...byText.keys()].sort();
  const { bases, labels, nodes } = buildTrie(texts, text => pool.placeOf(text));
  const textAt = new Int32Array(labels.length + 1).fill(-1);
  nodes.forEach((node, i) => (textAt[node] = i));
  const keys: Key[] = [];
  const firstKeys = new Uint32Array(textAt.length);
  textAt.forEach((i, node) => {
    firstKeys[node] = runs.length + keys.length;
    const alike = i < 0 ? undefined : byText.get(texts[i]);
    alike
      ?.sort((a, b) => Number(isFarFetched(a)) - Number(isFarFetched(b)))
      .forEach(key => keys.push(key));
  });
  return { bases, labels, firstKeys, keys };
}

/** Also gives the keys by their number in the lexicon. The first numbers belong to the runs. */
export function buildLexicon(
  unordered: Key[],
  kanji: KanjiReadings,
  weights: Weights,
  version: string,
): { bytes: Uint8Array; keys: (Key | undefined)[] } {
  const pool = new StringPool();
  const { keys, ...trie } = arrange(unordered, pool);
  const [heads, tails] = [new Numbering<Side>(), new Numbering<Side>()];
  const column = (
    ofRun: (run: Run) => number,
    ofKey: (key: Key) => number,
  ): number[] => runs.map(ofRun).concat(keys.map(ofKey));
  const none = (): number => 0;

  const columns = {
    keyCosts: keyCosts(keys, weights),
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
