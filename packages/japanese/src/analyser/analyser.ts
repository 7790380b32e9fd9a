/** The analyser: cuts a phrase into tokens, minding the author's ruby and the learner's choices. */
import { unpackLexicon } from '../lexicon/format';
import { createLexicon, type Lexicon } from '../lexicon/lexicon';
import type { Hints, AnalysedToken } from '../token';
import { alternativesAt } from './alternatives';
import { bestPath, type Surroundings } from './bestPath';
import { chosenMatches } from './choices';
import type { Match } from './match';
import { preparePhrase, type Phrase } from './phrase';
import { applyRuby, rubyByOffset, rubyJudge } from './ruby';
import { tokensOf } from './tokens';

export interface Analyser {
  /** Changes whenever the same phrase could give other tokens. */
  readonly version: string;
  /** The tokens' surfaces add up to the phrase. */
  analyse(phrase: string, hints?: Hints): AnalysedToken[];
  /** The words that could cover the character at `offset`, the likeliest first, without leaving out the one that `analyse` picks. */
  alternatives(phrase: string, offset: number): AnalysedToken[];
}

/** Takes the bytes of lexicon.bin, and keeps them. */
export function loadAnalyser(bytes: Uint8Array): Analyser {
  const lexicon = createLexicon(unpackLexicon(bytes));
  return {
    version: lexicon.version,
    analyse: (phrase, hints = {}) =>
      analyse(lexicon, preparePhrase(phrase), hints),
    alternatives: (phrase, offset) =>
      alternativesAt(lexicon, preparePhrase(phrase), offset),
  };
}

function analyse(
  lexicon: Lexicon,
  phrase: Phrase,
  { ruby, choices }: Hints,
): AnalysedToken[] {
  const over = ruby?.length ? rubyByOffset(phrase.written, ruby) : undefined;
  const judge = over && rubyJudge(lexicon, phrase, over);
  const chosen = choices?.length
    ? chosenMatches(lexicon, phrase, choices, () =>
        analyse(lexicon, phrase, { ruby }),
      )
    : [];
  const costs = { keyCosts: lexicon.costsFor(phrase.text), judge };
  const matches = chosen.length
    ? pathAround(lexicon, phrase.text, chosen, costs)
    : bestPath(lexicon, phrase.text, costs).matches;
  const tokens = tokensOf(lexicon, phrase, matches);
  return over ? applyRuby(tokens, over) : tokens;
}

/** Fills the gaps between the chosen matches. */
function pathAround(
  lexicon: Lexicon,
  text: string,
  chosen: Match[],
  { keyCosts, judge }: Surroundings,
): Match[] {
  return [...chosen, undefined].flatMap((after, i) => {
    const before: Match | undefined = chosen[i - 1];
    const from = before?.end ?? 0;
    const inPhrase = (match: Match): Match => ({
      ...match,
      start: from + match.start,
      end: from + match.end,
    });
    const { matches } = bestPath(lexicon, text.slice(from, after?.start), {
      keyCosts,
      before,
      after,
      judge: judge && (match => judge(inPhrase(match))),
    });
    return matches.map(inPhrase).concat(after ?? []);
  });
}
