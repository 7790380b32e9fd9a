/** Turns matches into tokens. */
import type { Lexicon } from '../lexicon/lexicon';
import { countedReadings } from '../numbers/counters';
import { KANJI_NUMERALS, numeralReading } from '../numbers/numerals';
import { isKana, toHiragana } from '../text/script';
import type { AnalysedToken } from '../token';
import type { Match } from './match';
import type { Phrase } from './phrase';
import { LONE_KANJI, runs } from './runs';

const RUN_COUNT = runs.length;
const numberWord = new RegExp(`^.[0-9０-９${KANJI_NUMERALS}]+$`);

export function tokenOf(
  lexicon: Lexicon,
  phrase: Phrase,
  match: Match,
): AnalysedToken {
  const { start, end, key, ending } = match;
  const { written, origins } = phrase;
  const offset = origins ? origins[start] : start;
  const surface = written.slice(offset, origins ? origins[end] : end);
  const word = lexicon.wordOf(key);
  const { kind } = word;
  const token = {
    offset,
    surface,
    reading: word.reading + ending.kana,
    lemma: word.lemma,
    lemmaReading: word.lemmaReading,
    kind,
    wordClass: word.wordClass,
    counted: kind === 'word' || kind === 'name' || kind === 'unmatched',
    forms: ending.forms,
  };
  if (key < RUN_COUNT) {
    token.lemma = surface;
    if (kind !== 'punctuation') {
      const text = phrase.text.slice(start, end);
      token.lemmaReading =
        kind === 'numeral' ? numeralReading(text) : kanaReading(text);
      token.reading =
        key === LONE_KANJI && isInCompound(phrase.text, match)
          ? lexicon.guessReading(text)
          : token.lemmaReading;
    }
  }
  return token;
}

export function kanaReading(text: string): string {
  return isKana(text) ? toHiragana(text) : '';
}

/** Only beside another kanji is the Chinese reading a safe guess. */
function isInCompound(text: string, { start, end }: Match): boolean {
  return /[一-鿿]{2}/.test(text.slice(Math.max(0, start - 1), end + 1));
}

export function tokensOf(
  lexicon: Lexicon,
  phrase: Phrase,
  matches: Match[],
): AnalysedToken[] {
  const tokens: AnalysedToken[] = [];
  let previous: AnalysedToken | undefined;
  for (let i = 0; i < matches.length; i++) {
    const token = tokenOf(lexicon, phrase, matches[i]);
    if (previous && endsInNumber(previous)) {
      readAsCounter(previous, token);
    }
    tokens.push(token);
    previous = token;
  }
  return tokens;
}

/** 第一, 数百 and 何 are words, but they meet a counter as numerals do. */
function endsInNumber({ kind, surface, reading }: AnalysedToken): boolean {
  return (
    kind === 'numeral' ||
    ('第数何'.includes(surface[0]) &&
      (reading === 'なん' || numberWord.test(surface)))
  );
}

function readAsCounter(number: AnalysedToken, counter: AnalysedToken): void {
  const counts =
    counter.wordClass === 'counter' ||
    /^(.[間目生半前]?|世紀|種類)$/.test(counter.surface);
  if (
    counts &&
    number.reading &&
    counter.kind === 'word' &&
    !/[ぁ-ヴ]/.test(counter.surface.slice(-1))
  ) {
    [number.reading, counter.reading] = countedReadings(
      number.reading,
      counter.reading,
      counter.surface,
    );
  }
}
