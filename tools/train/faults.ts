/**
 * Measures how far a match departs from a sentence's annotation. The corpora leave much open, so
 * training takes every path with the least fault as right. A negative fault is a merit: a longer
 * match that agrees with the annotated pieces.
 */
import { toHiragana } from '@surayomi/japanese';
import type { Candidate } from './candidates';
import { endingLemmas, NAME } from './conventions';
import type { GoldWord, Sentence } from './corpus';

const WRONG = 10;
const CUT = 3;
const ASKEW = 1;
const JOINED = -2;

const hasKanji = (text: string): boolean => /[㐀-鿿々]/.test(text);
const withoutVoicing = (kana: string): string =>
  kana.normalize('NFD').replace(/[\u3099\u309a]/g, '');

function wordsUnder(
  { words }: Sentence,
  { start, end }: Candidate,
): GoldWord[] {
  return words.filter(word => word.start < end && start < word.end);
}

/** Whether the match is one entry for several nouns, such as 電話番号. */
function isCompound(
  { text }: Sentence,
  match: Candidate,
  words: GoldWord[],
): boolean {
  return (
    match.word !== undefined &&
    match.word.entry.nameRank === undefined &&
    words.length > 1 &&
    words[0].start === match.start &&
    words[words.length - 1].end <= match.end &&
    words.every(word => /[^ぁ-ん]/.test(text[word.start])) &&
    !match.word.entry.senses[0].pos.includes('exp')
  );
}

function wordFault(sentence: Sentence, match: Candidate): number {
  const words = wordsUnder(sentence, match);
  const { word: key, start, end, ending } = match;
  if (
    key &&
    isCompound(sentence, match, words) &&
    withoutVoicing(key.spelling.reading) ===
      withoutVoicing(words.map(word => word.lemmaReading).join(''))
  ) {
    return JOINED * (words.length - 1);
  }
  let fault = 0;
  for (const word of words) {
    const isEnding = endingLemmas.has(word.lemma);
    if (word.start < start) {
      const isWhole =
        word.entry || word.lemma === NAME || /^[ァ-ヴー]+$/.test(word.lemma);
      fault += isWhole && !isEnding ? CUT : 0;
    } else if (word.start > start) {
      fault +=
        isEnding && word.start >= end - ending.kana.length ? JOINED : WRONG;
    } else if (word.entry && word.entry !== key?.entry) {
      fault += WRONG;
    } else if (
      word.entry &&
      key &&
      hasKanji(key.text) &&
      key.spelling.reading !== word.lemmaReading
    ) {
      fault += ASKEW;
    }
  }
  return fault;
}

/** A pattern for how the part of a word under the match is read. */
function readingPattern(
  text: string,
  word: GoldWord,
  { start, end }: Candidate,
): string {
  const before = text.slice(word.start, Math.max(start, word.start));
  const after = text.slice(Math.min(end, word.end), word.end);
  if (hasKanji(before + after) || /\d/.test(text.slice(word.start, word.end))) {
    return '.+';
  }
  const readings = (word.readings ?? []).map(reading =>
    reading.slice(before.length, reading.length - after.length),
  );
  return `(${readings.map(reading => reading.replace(/[^ぁ-ゖー]/g, '.?')).join('|')})`;
}

function readingFault(sentence: Sentence, match: Candidate): number {
  const { text } = sentence;
  const words = wordsUnder(sentence, match);
  const surface = text.slice(match.start, match.end);
  const cut =
    words[0]?.start < match.start && /^[^ぁ-ん]/.test(surface) ? CUT : 0;
  if (
    !hasKanji(surface) ||
    (!match.word && /^[\d〇一二三四五六七八九十百千万]/.test(surface))
  ) {
    return (
      cut +
      (isCompound(sentence, match, words)
        ? JOINED
        : words.length > 1 && !match.word && /[ァ-ヴ]/.test(surface)
          ? ASKEW
          : 0)
    );
  }
  const reading = match.word
    ? match.word.reading.replace('にっぽん', 'にほん') + match.ending.kana
    : toHiragana(surface);
  const pattern = `^${words.map(word => readingPattern(text, word, match)).join('')}$`;
  const isLoose = words.length > 1 || !words[0]?.exact;
  const agrees = isLoose
    ? new RegExp(withoutVoicing(pattern)).test(withoutVoicing(reading))
    : new RegExp(pattern).test(reading);
  if (!agrees) {
    return cut + ASKEW * surface.replace(/[^㐀-鿿々]/g, '').length;
  }
  return (
    cut + (isCompound(sentence, match, words) ? JOINED * (words.length - 1) : 0)
  );
}

export function faultOf(sentence: Sentence, match: Candidate): number {
  return sentence.teaches === 'words'
    ? wordFault(sentence, match)
    : readingFault(sentence, match);
}

/** Whether the annotation says enough about the word at this place to count a faultless match as a use. */
export function isTelling({ text }: Sentence, word: GoldWord): boolean {
  return (
    word.entry !== undefined ||
    (word.readings !== undefined &&
      /[^ぁ-ん]/.test(text.slice(word.start, word.end)))
  );
}
