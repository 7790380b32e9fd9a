/** Works out where in a phrase the learner's choices of word apply. */
import { noEnding } from '../conjugation/endings';
import type { Lexicon } from '../lexicon/lexicon';
import type { AnalysedToken, WordChoice } from '../token';
import { matchesFrom } from './alternatives';
import type { Match } from './match';
import { placeOf, type Phrase } from './phrase';
import { STRAY } from './runs';
import { tokenOf } from './tokens';

/** The chosen word as a match at this offset. One that the dictionary lacks becomes an unmatched run. */
function matchOf(
  lexicon: Lexicon,
  phrase: Phrase,
  choice: WordChoice,
  offset: number,
): Match {
  const start = placeOf(phrase, offset);
  const end = placeOf(phrase, offset + choice.surface.length);
  const [chosen] = matchesFrom(lexicon, phrase, start, start, match => {
    const { lemma, lemmaReading } = tokenOf(lexicon, phrase, match);
    return (
      match.end === end &&
      lemma === choice.lemma &&
      lemmaReading === choice.reading
    );
  });
  return chosen ?? { start, end, key: STRAY, ending: noEnding };
}

/** Where `surface` stands, except inside other words: choosing 本 must leave 日本 alone. */
function offsetsOf(
  surface: string,
  phrase: string,
  tokens: () => AnalysedToken[],
): number[] {
  const offsets: number[] = [];
  let next = 0;
  const cutsWord = (at: number): boolean => {
    const all = tokens();
    while (all[next + 1]?.offset <= at) {
      next++;
    }
    const {
      offset,
      kind,
      surface: { length },
    } = all[next];
    return (
      offset < at &&
      at < offset + length &&
      length >= surface.length &&
      kind !== 'punctuation'
    );
  };
  for (
    let at = phrase.indexOf(surface);
    at >= 0;
    at = phrase.indexOf(surface, at + surface.length)
  ) {
    if (!cutsWord(at) && !cutsWord(at + surface.length)) {
      offsets.push(at);
    }
  }
  return offsets;
}

/**
 * The matches that the choices fix, in order. Where two overlap, one made for that spot wins over
 * one made throughout, and then the later in the list. `unchosen` analyses the phrase without them.
 */
export function chosenMatches(
  lexicon: Lexicon,
  phrase: Phrase,
  choices: readonly WordChoice[],
  unchosen: () => AnalysedToken[],
): Match[] {
  const { written } = phrase;
  const present = choices
    .filter(({ surface }) => surface && written.includes(surface))
    .reverse();
  const taken = new Uint8Array(present.length && phrase.text.length);
  const matches: Match[] = [];
  let tokens: AnalysedToken[] | undefined;

  function fix(choice: WordChoice, offset: number): void {
    const match = matchOf(lexicon, phrase, choice, offset);
    if (
      match.start < match.end &&
      !taken.subarray(match.start, match.end).includes(1)
    ) {
      taken.fill(1, match.start, match.end);
      matches.push(match);
    }
  }

  for (const choice of present) {
    if (
      choice.offset !== null &&
      choice.offset >= 0 &&
      written.startsWith(choice.surface, choice.offset)
    ) {
      fix(choice, choice.offset);
    }
  }
  for (const choice of present.filter(({ offset }) => offset === null)) {
    offsetsOf(choice.surface, written, () => (tokens ??= unchosen())).forEach(
      offset => fix(choice, offset),
    );
  }
  return matches.sort((a, b) => a.start - b.start);
}
