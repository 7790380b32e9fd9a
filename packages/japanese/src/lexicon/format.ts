/**
 * The layout of lexicon.bin: a short JSON header, then typed arrays that are used where they lie.
 * A key is one way to write a word or its stem. Costs are whole numbers, and lower is likelier.
 */

const layout = {
  /**
   * A double-array trie of the keys: from a node, a character leads to `bases[node] + code` if
   * `labels` has that code there. A negative base points into `strings`, at the rest of the node's keys.
   */
  bases: Int32Array,
  labels: Uint16Array,
  /** A node's keys run from `firstKeys[node]` up to the next node's, the dormant ones last. */
  firstKeys: Uint32Array,

  /** All the keys' costs for each register in turn. */
  keyCosts: Int16Array,
  keyStates: Uint8Array,
  keyWordClasses: Uint8Array,
  keyKinds: Uint8Array,
  /** How a key connects to the word before it and to the word after it. */
  keyHeads: Uint16Array,
  keyTails: Uint16Array,
  /** Places in `strings`. The lemma's reading follows the lemma. */
  keyLemmas: Uint32Array,
  keyReadings: Uint32Array,

  /** The tail of a conjugated word, by its ending's exit. */
  exitTails: Uint16Array,
  /** The cost of two neighbours, at `head * tailCount + tail`. */
  connections: Int8Array,
  /** Sorted pairs of `keyLemmas` that are often near each other, and what that is worth. */
  companionPairs: Uint32Array,
  companionCosts: Int8Array,
  /** The place in `strings` of each kanji's usual reading in compounds, from `FIRST_KANJI` on. */
  kanjiReadings: Uint32Array,
  /** UTF-16 strings, each after its length. */
  strings: Uint16Array,
};

type ArrayName = keyof typeof layout;
export type LexiconArrays = {
  [Name in ArrayName]: (typeof layout)[Name]['prototype'];
};

export interface LexiconHeader {
  version: string;
  tailCount: number;
  /** The costs of endings and of quirks, by feature. */
  costs: Record<string, number>;
}

export type LexiconData = LexiconHeader & LexiconArrays;

/** Added to the cost of a key that is too unlikely to try, unless the learner asks for alternatives. */
export const DORMANT = 10_000;
/** A cost of this much makes a path e times less likely. */
export const COST_UNIT = 8;

export const FIRST_KANJI = '一'.charCodeAt(0);
export const KANJI_COUNT = '鿿'.charCodeAt(0) - FIRST_KANJI + 1;

const names = Object.keys(layout) as ArrayName[];
/** The file opens with the length of each array, then that of the header. */
const LENGTHS_SIZE = 4 * (names.length + 1);
const padded = (size: number): number => Math.ceil(size / 4) * 4;

export function packLexicon(
  header: LexiconHeader,
  arrays: LexiconArrays,
): Uint8Array {
  const json = Uint16Array.from(JSON.stringify(header).split(''), char =>
    char.charCodeAt(0),
  );
  const parts = [...names.map(name => arrays[name]), json];
  const bytes = new Uint8Array(
    parts.reduce((size, part) => size + padded(part.byteLength), LENGTHS_SIZE),
  );
  new Uint32Array(bytes.buffer).set(parts.map(part => part.length));
  let at = LENGTHS_SIZE;
  for (const part of parts) {
    bytes.set(
      new Uint8Array(part.buffer, part.byteOffset, part.byteLength),
      at,
    );
    at += padded(part.byteLength);
  }
  return bytes;
}

export function unpackLexicon(file: Uint8Array): LexiconData {
  // A typed array must start at a multiple of its element's size.
  const bytes = file.byteOffset % 4 ? new Uint8Array(file) : file;
  const buffer = bytes.buffer as ArrayBuffer;
  const lengths = new Uint32Array(buffer, bytes.byteOffset, names.length + 1);
  let at = bytes.byteOffset + LENGTHS_SIZE;
  const arrays = names.map((name, i) => {
    const array = new layout[name](buffer, at, lengths[i]);
    at += padded(array.byteLength);
    return [name, array];
  });
  const json = Array.from(
    new Uint16Array(buffer, at, lengths[names.length]),
    code => String.fromCharCode(code),
  ).join('');
  return { ...JSON.parse(json), ...Object.fromEntries(arrays) };
}
