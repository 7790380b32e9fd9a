/** Weighs a word's rival readings by the dictionary's longer words: 平家物語 and 平家蟹 speak for へいけ. */
import { groupBy } from '../collections';
import { wordId, type Entry, type Spelling } from '../entry';

const MOST_DOUBT = 3;

export class Compounds {
  private readonly alike: Map<string, Spelling[]>;
  /** By `wordId`, how many longer words begin or end with it. */
  private readonly uses = new Map<string, number>();

  constructor(entries: Entry[]) {
    const spellings = entries.flatMap(entry => entry.spellings);
    this.alike = groupBy(
      spellings.filter(({ written }) => /^[一-鿿]{2,3}$/.test(written)),
      spelling => spelling.written,
    );
    for (const { written, reading, oddness } of spellings) {
      for (const length of [2, 3]) {
        if (oddness === 0 && written.length > length) {
          this.count(written.slice(0, length), part =>
            reading.startsWith(part),
          );
          this.count(written.slice(-length), part => reading.endsWith(part));
        }
      }
    }
  }

  /** For a word of two or three kanji, a grade of how much better another of its readings is backed. 0 if none is. */
  doubt(written: string, reading: string): number {
    const alike = this.alike.get(written);
    if (!alike) {
      return 0;
    }
    const backing = (sound: string): number =>
      (this.uses.get(wordId(written, sound)) ?? 0) + 0.5;
    const odds = alike.map(other => backing(other.reading) / backing(reading));
    return Math.min(MOST_DOUBT, Math.round(Math.log2(Math.max(1, ...odds))));
  }

  private count(part: string, isHeard: (reading: string) => boolean): void {
    const [heard] = (this.alike.get(part) ?? [])
      .filter(({ reading }) => isHeard(reading))
      .sort((a, b) => b.reading.length - a.reading.length);
    if (heard) {
      const id = wordId(part, heard.reading);
      this.uses.set(id, (this.uses.get(id) ?? 0) + 1);
    }
  }
}
