/** Lays the lexicon's strings end to end, each after its length. */
import type { Entry } from '../entry';
import type { Key } from './keys';

export class StringPool {
  /** Place 0 holds an empty lemma and reading, for the runs. */
  private readonly units = [0, 0];
  private readonly places = new Map<Entry | string, number>();

  lemmaOf(entry: Entry): number {
    return (
      this.places.get(entry) ?? this.add(entry, [entry.lemma, entry.reading])
    );
  }

  readingOf({ entry, reading }: Key): number {
    if (reading === entry.reading) {
      return this.lemmaOf(entry) + 1 + entry.lemma.length;
    }
    return this.places.get(reading) ?? this.add(reading, [reading]);
  }

  toArray(): Uint16Array {
    return new Uint16Array(this.units);
  }

  private add(owner: Entry | string, texts: string[]): number {
    const place = this.units.length;
    this.places.set(owner, place);
    for (const text of texts) {
      this.units.push(text.length);
      for (let i = 0; i < text.length; i++) {
        this.units.push(text.charCodeAt(i));
      }
    }
    return place;
  }
}
