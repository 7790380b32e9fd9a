/** Packs strings into a double-array trie, where each step down costs one addition and one comparison. */

export interface Trie {
  bases: Int32Array;
  labels: Uint16Array;
  /** The node at which each string ends. */
  nodes: Uint32Array;
}

/** Room for any character beyond the last node, so that a look-up never reads past the end. */
const MARGIN = 0x10000;

/** `texts` must be sorted and distinct. `store` keeps a string elsewhere, and gives its place. */
export function buildTrie(
  texts: string[],
  store: (text: string) => number,
): Trie {
  const capacity = texts.reduce((sum, text) => sum + text.length, 4 * MARGIN);
  const bases = new Int32Array(capacity);
  const labels = new Uint16Array(capacity);
  const nodes = new Uint32Array(texts.length);
  const { place, size } = createPlacer(labels);

  /** Adds the children of `node`, which is `depth` characters into the strings from `first` up to `last`. */
  function branch(
    node: number,
    first: number,
    last: number,
    depth: number,
  ): void {
    // What only one string has left is kept as text, which is a fifth of the size of nodes.
    if (last - first === 1 && texts[first].length > depth) {
      nodes[first] = node;
      bases[node] = -store(texts[first].slice(depth));
      return;
    }
    if (texts[first].length === depth) {
      nodes[first++] = node;
    }
    const codes: number[] = [];
    const starts: number[] = [];
    for (let i = first; i < last; i++) {
      const code = texts[i].charCodeAt(depth);
      if (code !== codes.at(-1)) {
        codes.push(code);
        starts.push(i);
      }
    }
    // A leaf keeps base 0, which no parent has.
    const base = codes.length ? place(codes) : 0;
    bases[node] = base;
    codes.forEach((code, i) =>
      branch(base + code, starts[i], starts[i + 1] ?? last, depth + 1),
    );
  }

  branch(0, 0, texts.length, 0);
  return {
    bases: bases.slice(0, size() + MARGIN),
    labels: labels.slice(0, size() + MARGIN),
    nodes,
  };
}

/** Finds each node a base of its own at which the slots for all its children are free. */
function createPlacer(labels: Uint16Array): {
  place(codes: number[]): number;
  size(): number;
} {
  const baseTaken = new Uint8Array(labels.length);
  // Where the last search ended for nodes of about as many children, and of the same script.
  const cursors = new Map<number, number>();
  let size = 0;
  return {
    size: () => size,
    place(codes) {
      const family =
        Math.clz32(codes.length) * 256 + Math.floor(codes[0] / 4096);
      let base = cursors.get(family) ?? 1;
      while (baseTaken[base] || !fits(labels, base, codes)) {
        base++;
      }
      cursors.set(family, base);
      baseTaken[base] = 1;
      codes.forEach(code => (labels[base + code] = code));
      size = Math.max(size, base + 1);
      return base;
    },
  };
}

function fits(labels: Uint16Array, base: number, codes: number[]): boolean {
  for (let i = 0; i < codes.length; i++) {
    if (labels[base + codes[i]]) {
      return false;
    }
  }
  return true;
}
