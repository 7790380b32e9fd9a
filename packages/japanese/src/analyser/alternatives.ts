/** Lists the words that one spot of a phrase could be, for the learner to choose from. */
import type { Lexicon } from '../lexicon/lexicon';
import type { AnalysedToken } from '../token';
import { awakeCost, bestPath, keyCostsFor } from './bestPath';
import { createLookUp } from './lookUp';
import type { Match } from './match';
import { createMatcher } from './matcher';
import { placeOf, type Phrase } from './phrase';
import { tokenOf } from './tokens';

/** How far from the spot a match may reach, and how much text on either side judges it. */
const REACH = 40;
const CONTEXT = 10;
const MOST_ALTERNATIVES = 40;

/** The wanted matches that start from `first` to `last`, dormant ones included, the likeliest first. */
export function matchesFrom(
  lexicon: Lexicon,
  { text }: Phrase,
  first: number,
  last: number,
  wanted: (match: Match) => boolean,
): Match[] {
  const from = Math.max(0, first - CONTEXT);
  const matchAt = createMatcher(
    createLookUp(lexicon, lexicon.keyCosts, true),
    text.slice(from, last + REACH),
  );
  const keyCosts = keyCostsFor(lexicon, text.slice(from, last + REACH));
  const found: (Match & { cost: number })[] = [];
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

export function alternativesAt(
  lexicon: Lexicon,
  phrase: Phrase,
  offset: number,
): AnalysedToken[] {
  if (!(offset >= 0 && offset < phrase.written.length)) {
    return [];
  }
  const spot = placeOf(phrase, offset);
  const distinct = new Map<string, AnalysedToken>();
  for (const match of matchesFrom(
    lexicon,
    phrase,
    Math.max(0, spot - REACH),
    spot,
    ({ end }) => end > spot,
  )) {
    const token = tokenOf(lexicon, phrase, match);
    const identity = [
      token.offset,
      token.surface,
      token.lemma,
      token.lemmaReading,
    ].join();
    if (token.kind !== 'punctuation' && !distinct.has(identity)) {
      distinct.set(identity, token);
    }
  }
  return [...distinct.values()].slice(0, MOST_ALTERNATIVES);
}
