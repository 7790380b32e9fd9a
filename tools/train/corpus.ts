/** Reads the two annotated corpora into sentences whose words are tied to our entries. */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { toHiragana } from '@surayomi/japanese';
import { normalise } from '@surayomi/japanese/internals';
import { isUsuallyKana, wordId, type Entry } from '../dictionary/entry';
import { inOurTerms } from './conventions';

/** A word as a corpus file has it: with the lemma's reading in the corpus of words, and with its own in that of readings. */
export interface Annotation {
  offset: number;
  surface: string;
  lemma: string;
  lemmaReading?: string;
  reading?: string;
  scored?: boolean;
}

export interface Annotated {
  text: string;
  words: Annotation[];
}

/** What is known of one word. With neither `entry` nor `readings`, any analysis of it is accepted. */
export interface GoldWord {
  start: number;
  end: number;
  lemma: string;
  entry?: Entry;
  lemmaReading?: string;
  readings?: string[];
  /** Whether the voicing in `readings` can be relied on. */
  exact?: boolean;
}

export interface Sentence {
  text: string;
  words: GoldWord[];
  teaches: 'words' | 'readings';
}

/** Gives the sentences normalised, and leaves out the few whose offsets that would move. */
export function readCorpus(path: string): Annotated[] {
  return gunzipSync(readFileSync(path))
    .toString()
    .trimEnd()
    .split('\n')
    .flatMap(line => {
      const { text: written, words }: Annotated = JSON.parse(line);
      const text = normalise(written)?.text ?? written;
      return text.length === written.length ? { text, words } : [];
    });
}

export function wordSentences(
  corpus: Annotated[],
  entries: Entry[],
): Sentence[] {
  const byLine = new Map(
    entries.flatMap(entry =>
      entry.lines.map(line => [wordId(line.written, line.reading), entry]),
    ),
  );
  entries.forEach(entry => byLine.set(entry.id, entry));
  // The corpus names some words in kana that have a rare spelling in kanji: の, ドル.
  for (const entry of entries
    .filter(one => one.lines[0].oddness > 0 || isUsuallyKana(one))
    .sort(
      (a, b) =>
        Number(b.common) - Number(a.common) ||
        b.senses.length - a.senses.length,
    )) {
    for (const id of entry.lines.map(line => wordId(line.kana, line.reading))) {
      byLine.set(id, byLine.get(id) ?? entry);
    }
  }
  return corpus.map(sentence => ({
    text: sentence.text,
    teaches: 'words',
    words: inOurTerms(sentence).map(
      ({ offset, surface, lemma, lemmaReading }) => ({
        start: offset,
        end: offset + surface.length,
        lemma,
        lemmaReading,
        entry: byLine.get(wordId(lemma, lemmaReading ?? toHiragana(lemma))),
      }),
    ),
  }));
}

export function readingSentences(corpus: Annotated[]): Sentence[] {
  return corpus.map(({ text, words }) => ({
    text,
    teaches: 'readings',
    words: words.map(({ offset, surface, lemma, reading = '', scored }) => ({
      start: offset,
      end: offset + surface.length,
      lemma,
      // The corpus uses both readings of 日本 freely.
      readings: toHiragana(reading).replaceAll('にっぽん', 'にほん').split('/'),
      exact: scored,
    })),
  }));
}
