/**
 * The layout of lexicon.bin: a short JSON header, then typed arrays that are used where they lie.
 * A key is one way to write a word or its stem. Costs are whole numbers, and lower is likelier.
 */

const layout = {
  /** A double-array trie of the keys: from a node, a character leads to `bases[node] + code` if `labels` has that code there. */
  bases: Int32Array,
  labels: Uint16Array,
  /** A node's keys run from `firstKeys[node]` up to the next node's, the cheapest first. */
  firstKeys: Uint32Array,

  keyCosts: Int16Array,
  /** The costs in a phrase with hardly any kanji. */
  keyKanaCosts: Int16Array,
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

/** Added to the cost of a key that is too unlikely to try, unless the author's ruby or the learner asks for it. */
export const DORMANT = 10_000;
/** A cost of this much makes a path e times less likely. */
export const COST_UNIT = 8;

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
  const json = String.fromCharCode(
    ...new Uint16Array(buffer, at, lengths[names.length]),
  );
  return { ...JSON.parse(json), ...Object.fromEntries(arrays) };
}
