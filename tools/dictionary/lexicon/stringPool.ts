/** Lays the lexicon's strings end to end, each after its length. */
import type { Entry } from '../entry';
import type { Key } from './keys';

export class StringPool {
  /** Place 0 holds an empty lemma and reading, for the runs. */
  private readonly units = [0, 0];
  /** By the id of an entry, or by the string itself. */
  readonly places = new Map<string, number>();

  lemmaOf(entry: Entry): number {
    return (
      this.places.get(entry.id) ??
      this.add(entry.id, [entry.lemma, entry.reading])
    );
  }

  readingOf({ entry, reading }: Key): number {
    if (reading === entry.reading) {
      return this.lemmaOf(entry) + 1 + entry.lemma.length;
    }
    return this.placeOf(reading);
  }

  placeOf(text: string): number {
    return this.places.get(text) ?? this.add(text, [text]);
  }

  toArray(): Uint16Array {
    return new Uint16Array(this.units);
  }

  private add(owner: string, texts: string[]): number {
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
