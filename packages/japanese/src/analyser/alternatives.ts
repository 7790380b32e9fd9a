/** Lists the words that one spot of a phrase could be, for the learner to choose from. */
import { noEnding } from '../conjugation/endings';
import { COST_UNIT, DORMANT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { KANJI } from '../text/script';
import type { AnalysedToken } from '../token';
import { bestPath } from './bestPath';
import { createLookUp } from './lookUp';
import type { Match } from './match';
import { createMatcher } from './matcher';
import { placeOf, type Phrase } from './phrase';
import { LONE_KANJI, STRAY } from './runs';
import { tokenOf } from './tokens';

/** How far from the spot a match may reach, and how much text on either side judges it. */
const REACH = 40;
const CONTEXT = 10;
const MOST_ALTERNATIVES = 15;
/** A scrap of kana this much dearer than the best match is noise: the す of すんでいました as 簾. */
const FAR_FETCHED = 9 * COST_UNIT;
const kanjiName = new RegExp(`^[${KANJI}々]{1,4}`, 'u');

type Ranked = Match & { cost: number };

function awakeCost(keyCost: number): number {
  return keyCost > DORMANT / 2 ? keyCost - DORMANT : keyCost;
}

/** The wanted matches that start from `first` to `last`, dormant ones included, the likeliest first. */
export function matchesFrom(
  lexicon: Lexicon,
  { text }: Phrase,
  first: number,
  last: number,
  wanted: (match: Match) => boolean,
): Ranked[] {
  const from = Math.max(0, first - CONTEXT);
  const matchAt = createMatcher(
    createLookUp(lexicon, lexicon.keyCosts, true),
    text.slice(from, last + REACH),
  );
  const keyCosts = lexicon.costsFor(text.slice(from, last + REACH));
  const found: Ranked[] = [];
  for (let start = first; start <= last; start++) {
    matchAt(start - from, (end, key, ending, quirk) => {
      const cost =
        awakeCost(keyCosts[key]) + ending.cost + lexicon.quirkCosts[quirk];
      const match = { start, end: from + end, key, ending, cost };
      if (wanted(match)) {
        found.push(match);
      }
    });
  }
  if (found.length > 1) {
    const left = Math.max(0, found[0].start - CONTEXT);
    const right = Math.max(...found.map(match => match.end)) + CONTEXT;
    for (const match of found) {
      match.cost +=
        bestPath(lexicon, text.slice(left, match.start), {
          keyCosts,
          after: match,
        }).cost +
        bestPath(lexicon, text.slice(match.end, right), {
          keyCosts,
          before: match,
        }).cost;
    }
  }
  return found.sort((a, b) => a.cost - b.cost);
}

/** The kanji from the spot on as one unmatched word, such as a character's name, unless an entry spans just those. */
function unknownNameAt(text: string, start: number, matches: Match[]): Match[] {
  const end =
    start + (kanjiName.exec(text.slice(start, start + REACH))?.[0].length ?? 0);
  const isOffered =
    end === start ||
    matches.some(match => match.start === start && match.end === end);
  return isOffered ? [] : [{ start, end, key: STRAY, ending: noEnding }];
}

export function alternativesAt(
  lexicon: Lexicon,
  phrase: Phrase,
  offset: number,
): AnalysedToken[] {
  if (!(offset >= 0 && offset < phrase.written.length)) {
    return [];
  }
  const spot = placeOf(phrase, offset);
  const matches = matchesFrom(
    lexicon,
    phrase,
    Math.max(0, spot - REACH),
    spot,
    ({ end, key }) => end > spot && key !== LONE_KANJI,
  );
  const distinct = new Map<string, AnalysedToken>();
  for (const match of matches) {
    const token = tokenOf(lexicon, phrase, match);
    // Of 呼んでいた and 呼んでい, only the likelier is offered.
    const identity = [token.offset, token.lemma, token.lemmaReading].join();
    const isWanted =
      token.kind === 'particle' ||
      (token.kind !== 'punctuation' &&
        isWorthOffering(phrase.text, match, matches[0]));
    if (
      isWanted &&
      !distinct.has(identity) &&
      distinct.size < MOST_ALTERNATIVES
    ) {
      distinct.set(identity, token);
    }
  }
  const name = unknownNameAt(phrase.text, spot, matches).map(match =>
    tokenOf(lexicon, phrase, match),
  );
  return [...distinct.values(), ...name];
}

function isWorthOffering(
  text: string,
  { start, end, cost }: Ranked,
  best: Ranked,
): boolean {
  const coversBest = start <= best.start && end >= best.end;
  return (
    coversBest ||
    cost - best.cost < FAR_FETCHED ||
    !/^[ぁ-ん]{1,2}$/.test(text.slice(start, end))
  );
}
