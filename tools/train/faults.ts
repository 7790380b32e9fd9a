/**
 * Measures how far a match departs from a sentence's annotation. The corpora leave much open, so
 * training takes every path with the least fault as right. A negative fault is a merit: a longer
 * match that agrees with the annotated pieces.
 */
import { kanjiIn } from '@surayomi/japanese';
import { runs, withoutVoicing } from '@surayomi/japanese/internals';
import type { Key } from '../dictionary/lexicon/keys';
import type { Candidate, Proposer } from './candidates';
import { endingLemmas, NAME } from './conventions';
import type { GoldWord, Sentence } from './corpus';

const WRONG = 10;
const CUT = 3;
const ASKEW = 1;
const JOINED = -2;

const hasKanji = (text: string): boolean => /[㐀-鿿々]/.test(text);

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

/** Whether the match is a common exclamation that stands by itself, such as 行ってらっしゃい. The corpus takes many apart. */
function isGreeting(
  { text }: Sentence,
  { word, start, end, ending }: Candidate,
): boolean {
  return (
    word?.wordClass === 'interjection' &&
    word.entry.common &&
    !ending.kana &&
    end - start > 3 &&
    /^[、。「」！？]*$/.test(text.charAt(start - 1) + text.charAt(end))
  );
}

/** The corpus has 仕方がない as one word, but 仕方がありません as three. */
export function isPoliteSetPhrase({ state, entry, text }: Key): boolean {
  return (
    state === 'arimasen' &&
    (entry.common || entry.count >= 5) &&
    /^[^でじ].*[がもは]$/.test(text)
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
  if (
    words.length > 1 &&
    words[0].start === start &&
    (isGreeting(sentence, match) || (key && isPoliteSetPhrase(key)))
  ) {
    return JOINED;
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
      withoutVoicing(key.spelling.reading) !==
        withoutVoicing(word.lemmaReading ?? '')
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
  if (/\d/.test(text.slice(word.start, word.end))) {
    return '.+';
  }
  // Kana that is cut off takes as much of the reading. Kanji takes at least that much.
  const cuts = (cutOff: string): number[] =>
    (hasKanji(cutOff) ? [0, 1, 2, 3, 4] : [0]).map(
      more => cutOff.length + more,
    );
  const shares = (word.readings ?? []).flatMap(reading =>
    cuts(before).flatMap(first =>
      cuts(after).map(last =>
        reading.slice(first, Math.max(0, reading.length - last)),
      ),
    ),
  );
  return `(${shares
    .filter(Boolean)
    .map(share => share.replace(/[^ぁ-ゖー]/g, '.?'))
    .join('|')})`;
}

function readingFault(
  sentence: Sentence,
  match: Candidate,
  proposer: Proposer,
): number {
  const { text } = sentence;
  const words = wordsUnder(sentence, match);
  const surface = text.slice(match.start, match.end);
  const cut =
    words[0]?.start < match.start && /^[^ぁ-ん]/.test(surface) ? ASKEW : 0;
  const isNumeral = !match.word && runs[match.key].kind === 'numeral';
  if (hasKanji(surface) && !isNumeral) {
    const reading = proposer
      .readingOf(text, match)
      .replace('にっぽん', 'にほん');
    const pattern = `^${words.map(word => readingPattern(text, word, match)).join('')}$`;
    const compared =
      words.length === 1 && words[0].exact
        ? (kana: string): string => kana
        : withoutVoicing;
    if (!new RegExp(compared(pattern)).test(compared(reading))) {
      return cut + CUT * kanjiIn(surface).length;
    }
  }
  if (isCompound(sentence, match, words)) {
    return JOINED * (words.length - 1);
  }
  return (
    cut +
    (words.length > 1 && !match.word && /[ァ-ヴ]/.test(surface) ? ASKEW : 0)
  );
}

export function faultOf(
  sentence: Sentence,
  match: Candidate,
  proposer: Proposer,
): number {
  const isUnmatched = !match.word && runs[match.key].kind === 'unmatched';
  const fault =
    sentence.teaches === 'words'
      ? wordFault(sentence, match)
      : readingFault(sentence, match, proposer);
  // Where the annotation allows both, an entry is better than none.
  return fault + (isUnmatched ? ASKEW / 2 : 0);
}

/** Whether the annotation says enough about the word at this place to count a faultless match as a use. */
export function isTelling({ text }: Sentence, word: GoldWord): boolean {
  return (
    word.entry !== undefined ||
    (word.readings !== undefined &&
      /[^ぁ-ん]/.test(text.slice(word.start, word.end)))
  );
}
