/** Lets the author's ruby steer the choice of words, and then overrule their readings. */
import { COST_UNIT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { furigana } from '../text/furigana';
import { toHiragana, withoutVoicing } from '../text/script';
import type { Ruby, AnalysedToken } from '../token';
import type { Match } from './match';
import type { Phrase } from './phrase';
import { kanaReading, tokenOf } from './tokens';

/** Enough to prefer a rare entry that is read the author's way, but not to make nonsense of the words around it. */
const DISAGREEMENT = 12 * COST_UNIT;
const CUT = 2 * COST_UNIT;
/** 茶碗《ぢゃわん》 is still 茶碗. */
const OTHER_VOICING = 2 * COST_UNIT;

const endOf = (token: AnalysedToken): number =>
  token.offset + token.surface.length;

/** The ruby over each offset of the phrase, in hiragana. */
export function rubyByOffset(
  phrase: string,
  list: readonly Ruby[],
): (Ruby | undefined)[] {
  const over = new Array<Ruby | undefined>(phrase.length).fill(undefined);
  for (const { offset, length, reading } of list) {
    if (reading && offset >= 0 && offset + length <= phrase.length) {
      over.fill(
        { offset, length, reading: toHiragana(reading) },
        offset,
        offset + length,
      );
    }
  }
  return over;
}

/** Splits a token's reading at the ruby's edges. `exact` is false where an edge falls between two of its kanji. */
function splitReading(
  token: AnalysedToken,
  ruby: Ruby,
): { before: string; under: string; after: string; exact: boolean } {
  const rubyEnd = ruby.offset + ruby.length;
  const split = { before: '', under: '', after: '', exact: true };
  if (token.offset >= ruby.offset && endOf(token) <= rubyEnd) {
    return { ...split, under: token.reading };
  }
  let at = token.offset;
  for (const part of furigana(token.surface, token.reading)) {
    for (const text of part.reading ? [part.text] : part.text) {
      const end = at + text.length;
      const side =
        end <= ruby.offset ? 'before' : at >= rubyEnd ? 'after' : 'under';
      split[side] += part.reading ?? toHiragana(text);
      split.exact &&= side !== 'under' || (at >= ruby.offset && end <= rubyEnd);
      at = end;
    }
  }
  return split;
}

/** Whether `part` can be the share of `whole` that a stretch has, given which of their edges meet. */
function fits(
  whole: string,
  part: string,
  sameStart: boolean,
  sameEnd: boolean,
): boolean {
  if (sameStart && sameEnd) {
    return whole === part;
  }
  return (
    part !== '' &&
    (sameStart
      ? whole.startsWith(part)
      : sameEnd
        ? whole.endsWith(part)
        : whole.includes(part))
  );
}

function disagreement(token: AnalysedToken, ruby: Ruby): number {
  const rubyEnd = ruby.offset + ruby.length;
  const { under, exact } = splitReading(token, ruby);
  if (!exact) {
    // The ruby could not be put on this token, so a cut at its edge is better.
    return under.includes(ruby.reading) ? 0 : 3 * DISAGREEMENT;
  }
  const covered =
    Math.min(endOf(token), rubyEnd) - Math.max(token.offset, ruby.offset);
  const edges = [token.offset <= ruby.offset, endOf(token) >= rubyEnd] as const;
  const cut = covered < ruby.length ? CUT : 0;
  if (fits(ruby.reading, under, ...edges)) {
    return cut;
  }
  // Any piece that disagrees costs in full, or 本気《マジ》 would be cut up for the sake of a partial fit.
  return (
    cut +
    (fits(withoutVoicing(ruby.reading), withoutVoicing(under), ...edges)
      ? OTHER_VOICING
      : DISAGREEMENT)
  );
}

/** Gives each match an extra cost for the ruby over it that it does not fit. */
export function rubyJudge(
  lexicon: Lexicon,
  phrase: Phrase,
  over: (Ruby | undefined)[],
): (match: Match) => number {
  const { origins } = phrase;
  return match => {
    let cost = 0;
    let judged: Ruby | undefined;
    for (let place = match.start; place < match.end; place++) {
      const ruby = over[origins ? origins[place] : place];
      if (ruby && ruby !== judged) {
        cost += disagreement(tokenOf(lexicon, phrase, match), ruby);
        judged = ruby;
      }
    }
    return cost;
  };
}

/** Gives the tokens under one ruby its reading. Those that it cannot be shared out among become one token. */
function overrule(tokens: AnalysedToken[], ruby: Ruby): AnalysedToken[] {
  const [first, last] = [tokens[0], tokens[tokens.length - 1]];
  const [head, tail] = [splitReading(first, ruby), splitReading(last, ruby)];
  const { offset, length, reading } = ruby;
  const whole = head.before + reading + tail.after;
  if (first === last) {
    return [
      head.exact || !head.under.includes(reading)
        ? { ...first, reading: whole }
        : first,
    ];
  }
  if (head.under !== reading && fits(reading, head.under, true, false)) {
    const rest = {
      offset: endOf(first),
      length: offset + length - endOf(first),
      reading: reading.slice(head.under.length),
    };
    return [first, ...overrule(tokens.slice(1), rest)];
  }
  if (tail.under !== reading && fits(reading, tail.under, false, true)) {
    const rest = {
      offset,
      length: last.offset - offset,
      reading: reading.slice(0, -tail.under.length),
    };
    return [...overrule(tokens.slice(0, -1), rest), last];
  }
  const surface = tokens.map(token => token.surface).join('');
  return [
    {
      offset: first.offset,
      surface,
      reading: whole,
      lemma: surface,
      lemmaReading: kanaReading(surface),
      kind: 'unmatched',
      wordClass: 'other',
      counted: true,
      forms: [],
    },
  ];
}

export function applyRuby(
  tokens: AnalysedToken[],
  over: (Ruby | undefined)[],
): AnalysedToken[] {
  const done: AnalysedToken[] = [];
  let next = 0;
  for (const ruby of new Set(over)) {
    if (!ruby) {
      continue;
    }
    while (
      next < tokens.length &&
      tokens[next].offset < ruby.offset + ruby.length
    ) {
      done.push(tokens[next++]);
    }
    let first = done.length - 1;
    while (done[first].offset > ruby.offset) {
      first--;
    }
    done.push(...overrule(done.splice(first), ruby));
  }
  return done.concat(tokens.slice(next));
}
