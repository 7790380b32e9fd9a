/** What must be stored to turn one list of phrases into another. */
import type { Phrase } from '@surayomi/contract';

/** The old indexes of neighbours that only change place, and how far they go. */
type Run = [first: number, last: number, by: number];

interface PhraseDiff {
  removed: Phrase[];
  moved: Run[];
  /** The indexes, in the new list, of phrases that are new or changed. */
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

function addToRuns(runs: Run[], oldIndex: number, by: number): void {
  const run = runs.at(-1);
  if (run?.[1] === oldIndex - 1 && run[2] === by) {
    run[1] = oldIndex;
  } else {
    runs.push([oldIndex, oldIndex, by]);
  }
}

function differingIndexes(
  list: readonly Phrase[],
  other: readonly Phrase[],
): number[] {
  return [...list.keys()].filter(
    index => !samePhrase(other[index], list[index]),
  );
}

export function diffPhrases(
  before: readonly Phrase[],
  after: readonly Phrase[],
): PhraseDiff {
  const displaced = new Map(
    differingIndexes(before, after).map(index => [before[index].id, index]),
  );
  const moved: Run[] = [];
  const written: number[] = [];
  const reworded: Phrase[] = [];
  const newContents: string[] = [];

  for (const index of differingIndexes(after, before)) {
    const phrase = after[index];
    const oldIndex = displaced.get(phrase.id);
    displaced.delete(phrase.id);
    if (oldIndex === undefined) {
      written.push(index);
      newContents.push(phrase.content);
    } else if (samePhrase(before[oldIndex], phrase)) {
      addToRuns(moved, oldIndex, index - oldIndex);
    } else {
      written.push(index);
      if (!sameWording(before[oldIndex], phrase)) {
        reworded.push(before[oldIndex]);
        newContents.push(phrase.content);
      }
    }
  }

  const removed = [...displaced.values()].map(index => before[index]);
  const oldContents = [...removed, ...reworded].map(phrase => phrase.content);
  return { removed, moved, written, reworded, oldContents, newContents };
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
