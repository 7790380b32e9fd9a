/** The figures that training leaves in dictionary/: how often each spelling was met, and the analyser's weights. */
import { unmarked, type Entry } from '../entry';
import { sourcePaths } from '../paths';
import { readTsv, writeTsv } from './tsv';

export interface Count {
  /** The `wordId` of the entry, and that of one of its spellings. */
  word: string;
  spelling: string;
  count: number;
}

/** Log-odds by feature: higher is likelier. */
export type Weights = Map<string, number>;

export function readCounts(): Count[] {
  return readTsv(sourcePaths.counts).map(([word, spelling, count]) => ({
    word,
    spelling,
    count: Number(count),
  }));
}

export function writeCounts(counts: Count[]): void {
  writeTsv(
    sourcePaths.counts,
    ['word', 'spelling', 'count'],
    counts.map(({ word, spelling, count }) => [word, spelling, count]),
  );
}

export function readWeights(): Weights {
  return new Map(
    readTsv(sourcePaths.weights).map(([feature, weight]) => [
      feature,
      Number(weight),
    ]),
  );
}

export function writeWeights(weights: Weights): void {
  writeTsv(
    sourcePaths.weights,
    ['feature', 'weight'],
    [...weights].map(([feature, weight]) => [feature, weight.toFixed(2)]),
  );
}

export function headwordCounts(
  counts: Pick<Count, 'word' | 'count'>[],
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { word, count } of counts) {
    totals.set(word, (totals.get(word) ?? 0) + count);
  }
  return totals;
}

/** Fills in the counts of the entries and their spellings, adding any spelling that only the corpora have. */
export function applyCounts(entries: Entry[], counts: Count[]): Entry[] {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  for (const { word, spelling: id, count } of counts) {
    const [written, reading] = id.split(' ');
    const entry = byId.get(word);
    if (!entry) {
      continue;
    }
    entry.count += count;
    const listed = entry.spellings.find(
      spelling => spelling.written === written && spelling.reading === reading,
    );
    if (listed) {
      listed.count = count;
    } else {
      entry.spellings.push({
        written,
        reading,
        source: 'listed',
        ...unmarked,
        count,
      });
    }
  }
  return entries;
}
