/** What must be stored to turn one list of phrases into another. */
import type { Phrase } from '@surayomi/contract';

interface PhraseDiff {
  removed: Phrase[];
  /** The indexes, in the new list, of phrases that are new, moved or changed. */
  written: number[];
  /** Phrases that stay, but whose tokens no longer hold. */
  reworded: Phrase[];
  oldContents: string[];
  newContents: string[];
}

function sameWording(a: Phrase, b: Phrase): boolean {
  return (
    a.content === b.content &&
    (a.ruby === b.ruby || JSON.stringify(a.ruby) === JSON.stringify(b.ruby))
  );
}

function samePhrase(a: Phrase | undefined, b: Phrase): boolean {
  return (
    a === b ||
    (a?.id === b.id &&
      a.lead === b.lead &&
      a.startMs === b.startMs &&
      a.endMs === b.endMs &&
      sameWording(a, b))
  );
}

export function diffPhrases(
  before: readonly Phrase[],
  after: readonly Phrase[],
): PhraseDiff {
  const written = [...after.keys()].filter(
    index => !samePhrase(before[index], after[index]),
  );
  const displaced = new Map(
    before
      .filter((phrase, index) => !samePhrase(after[index], phrase))
      .map(phrase => [phrase.id, phrase]),
  );
  const reworded: Phrase[] = [];
  const newContents: string[] = [];

  for (const index of written) {
    const phrase = after[index];
    const old = displaced.get(phrase.id);
    displaced.delete(phrase.id);
    if (!old || !sameWording(old, phrase)) {
      newContents.push(phrase.content);
      if (old) {
        reworded.push(old);
      }
    }
  }

  const removed = [...displaced.values()];
  const oldContents = [...removed, ...reworded].map(phrase => phrase.content);
  return { removed, written, reworded, oldContents, newContents };
}

export function samePhrases(
  a: readonly Phrase[],
  b: readonly Phrase[],
): boolean {
  return (
    a.length === b.length &&
    b.every((phrase, index) => samePhrase(a[index], phrase))
  );
}
