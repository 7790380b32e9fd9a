/** Works out how each kanji of a compound is read, and from that its usual reading. */
import { toHiragana } from '@surayomi/japanese';
import {
  FIRST_KANJI,
  KANJI_COUNT,
  semiVoiced,
  voiced,
} from '@surayomi/japanese/internals';
import type { KanjiEntry } from '../../../apps/mobile/src/db/dictionary/dictionary';
import { wordId, type Entry } from '../entry';
import { Compounds } from './compounds';

/** One kanji's reading as listed, and as it sounds in a word: がく and がっ in 学校. */
interface Share {
  listed: string;
  sound: string;
}

/** A kanji at one place in a word or in a name. */
const slotOf = (written: string, place: number, isName: boolean): string =>
  `${written[place]}${place}${isName}`;

export class KanjiReadings {
  readonly compounds: Compounds;
  private readonly on = new Map<string, string[]>();
  private readonly shares = new Map<string, Share[]>();
  /** How many compounds read a kanji so: anywhere, or in one slot. */
  private readonly uses = new Map<string, number>();

  constructor(kanji: KanjiEntry[], entries: Entry[]) {
    this.compounds = new Compounds(entries);
    for (const { char, onReadings, kunReadings } of kanji) {
      const on = onReadings.map(reading =>
        toHiragana(reading).replace('-', ''),
      );
      const readings = [
        ...on,
        ...kunReadings.map(reading => reading.replace(/-|\..*/g, '')),
      ];
      const sounds = (listed: string): string[] => [
        listed,
        voiced(listed),
        semiVoiced(listed),
        listed.replace(/(?<=.)[つくち]$/, 'っ'),
      ];
      this.on.set(char, on);
      this.shares.set(
        char,
        readings.flatMap(listed =>
          [...new Set(sounds(listed))].map(sound => ({ listed, sound })),
        ),
      );
    }
    for (const { lemma, reading, nameRank } of entries.filter(
      entry => entry.lemma.length === 2,
    )) {
      this.split(lemma, reading)?.forEach(({ listed, sound }, i) => {
        const slot = slotOf(lemma, i, nameRank !== undefined);
        for (const id of [
          wordId(lemma[i], listed),
          wordId(slot, sound),
          wordId(slot, ''),
        ]) {
          this.uses.set(id, (this.uses.get(id) ?? 0) + 1);
        }
      });
    }
  }

  /** For a word of two kanji, a grade of how seldom other words, or other names, read them so. */
  surprise(written: string, reading: string, isName: boolean): string {
    if (!/^[一-鿿]{2}$/.test(written)) {
      return 'none';
    }
    const chance = this.sounds(written, reading)?.reduce(
      (product, sound, i) => {
        const slot = slotOf(written, i, isName);
        return (
          (product * (this.usesOf(slot, sound) + 0.5)) /
          (this.usesOf(slot, '') + 0.5)
        );
      },
      1,
    );
    return chance
      ? String(Math.min(8, Math.round(-Math.log2(chance))))
      : 'irregular';
  }

  isOn(char: string, reading: string): boolean {
    return this.on.get(char)?.includes(reading) ?? false;
  }

  endsInOn(written: string, reading: string): boolean {
    const last = written.slice(-1);
    return (
      this.shares
        .get(last)
        ?.some(
          ({ listed, sound }) =>
            reading.endsWith(sound) && this.isOn(last, listed),
        ) ?? false
    );
  }

  /** How each kanji of a word sounds. Undefined unless all are read regularly. */
  sounds(written: string, reading: string): string[] | undefined {
    return this.split(written, reading)?.map(share => share.sound);
  }

  /** The Chinese reading that most compounds give a kanji. Empty if it has none. */
  usual(char: string): string {
    return (
      this.on
        .get(char)
        ?.toSorted((a, b) => this.usesOf(char, b) - this.usesOf(char, a))[0] ??
      ''
    );
  }

  /** `usual` for each kanji in the lexicon's range. */
  allUsual(): string[] {
    return Array.from({ length: KANJI_COUNT }, (_, i) =>
      this.usual(String.fromCharCode(FIRST_KANJI + i)),
    );
  }

  private usesOf(char: string, reading: string): number {
    return this.uses.get(wordId(char, reading)) ?? 0;
  }

  private split(written: string, reading: string): Share[] | undefined {
    if (!written) {
      return reading ? undefined : [];
    }
    for (const share of this.shares.get(written[0]) ?? []) {
      const rest =
        reading.startsWith(share.sound) &&
        this.split(written.slice(1), reading.slice(share.sound.length));
      if (rest) {
        return [share, ...rest];
      }
    }
    return undefined;
  }
}
