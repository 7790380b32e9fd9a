/** Finds the cheapest way to cover a text with matches: a Viterbi search with a beam. */
import { noEnding } from '../conjugation/endings';
import { COST_UNIT, DORMANT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { isKanaPhrase } from '../text/script';
import { createLookUp } from './lookUp';
import type { Match, OnMatch } from './match';
import { createMatcher } from './matcher';
import { EDGE, matchStray, SPACE, STRAY } from './runs';

/** A match with the cheapest path that leads to it. */
interface Step extends Match {
  tail: number;
  total: number;
  previous: Step | null;
  /** The next step that ends at the same place. */
  rival: Step | null;
}

export interface Path {
  matches: Match[];
  cost: number;
}

export interface Surroundings {
  keyCosts: Int16Array;
  /** The words on either side, where the text is not a whole phrase. */
  before?: Match;
  after?: Match;
  /** An extra cost for each match. With it, dormant keys are tried too. */
  judge?: (match: Match) => number;
}

/** A step this much dearer than the best one to the same place is given up. */
const BEAM = 9 * COST_UNIT;
/** Engines keep whole numbers below 2^30 off the heap, unlike Infinity. */
const UNREACHED = 1_000_000_000;

function tailOf(lexicon: Lexicon, { key, ending }: Match): number {
  return ending.exit < 0
    ? lexicon.keyTails[key]
    : lexicon.exitTails[ending.exit];
}

export function awakeCost(keyCost: number): number {
  return keyCost > DORMANT / 2 ? keyCost - DORMANT : keyCost;
}

export function keyCostsFor(lexicon: Lexicon, phrase: string): Int16Array {
  return isKanaPhrase(phrase) ? lexicon.keyKanaCosts : lexicon.keyCosts;
}

export function bestPath(
  lexicon: Lexicon,
  text: string,
  { keyCosts, before, after, judge }: Surroundings,
): Path {
  const { keyHeads, keyTails, exitTails, connections, tailCount, quirkCosts } =
    lexicon;
  const matchAt = createMatcher(
    createLookUp(lexicon, keyCosts, judge !== undefined),
    text,
  );
  const arrivals = new Array<Step | null>(text.length + 1).fill(null);
  const cheapest = new Array<number>(text.length + 1).fill(UNREACHED);
  let start = 0;
  let open: Step | null = null;
  let matched = false;

  const extend: OnMatch = (end, key, ending, quirk) => {
    const row = keyHeads[key] * tailCount;
    let previous = open;
    let total = UNREACHED;
    for (let step = open; step !== null; step = step.rival) {
      const cost = step.total + connections[row + step.tail];
      if (cost < total) {
        total = cost;
        previous = step;
      }
    }
    total += ending.cost + quirkCosts[quirk];
    total += judge
      ? awakeCost(keyCosts[key]) + judge({ start, end, key, ending })
      : keyCosts[key];
    matched = true;
    const best = cheapest[end];
    if (total - BEAM < best) {
      const tail = ending.exit < 0 ? keyTails[key] : exitTails[ending.exit];
      arrivals[end] = {
        start,
        end,
        key,
        ending,
        tail,
        total,
        previous,
        rival: arrivals[end],
      };
      if (total < best) {
        cheapest[end] = total;
      }
    }
    if (key === SPACE) {
      stepOverSpace(end);
    }
  };

  /** A space is a pause in subtitles, but in beginners' texts the sentence runs on through it. */
  function stepOverSpace(end: number): void {
    for (let step = open; step; step = step.rival) {
      const { tail, total } = step;
      arrivals[end] = {
        start,
        end,
        key: SPACE,
        ending: noEnding,
        tail,
        total,
        previous: step,
        rival: arrivals[end],
      };
      cheapest[end] = Math.min(cheapest[end], total);
    }
  }

  const tail = before ? tailOf(lexicon, before) : keyTails[EDGE];
  arrivals[0] = {
    start,
    end: 0,
    key: EDGE,
    ending: noEnding,
    tail,
    total: 0,
    previous: null,
    rival: null,
  };
  for (; start < text.length; start++) {
    open = arrivals[start] && within(arrivals[start], cheapest[start] + BEAM);
    if (open) {
      matched = false;
      matchAt(start, extend);
      if (!matched) {
        matchStray(text, start, extend);
      }
    }
  }
  return close(lexicon, arrivals[start], after?.key ?? EDGE);
}

/** Picks the last step, given the key that follows the text. */
function close(
  { connections, keyHeads, tailCount }: Lexicon,
  rivals: Step | null,
  nextKey: number,
): Path {
  let last = rivals;
  let cost = UNREACHED;
  for (let step = rivals; step; step = step.rival) {
    const total =
      step.total + connections[keyHeads[nextKey] * tailCount + step.tail];
    if (total < cost) {
      cost = total;
      last = step;
    }
  }
  return { matches: pathTo(last), cost };
}

/** Relinks a list of rivals to hold only those up to a cost. */
function within(rivals: Step | null, limit: number): Step | null {
  let kept: Step | null = null;
  for (let step = rivals; step !== null;) {
    const next: Step | null = step.rival;
    if (step.total <= limit) {
      step.rival = kept;
      kept = step;
    }
    step = next;
  }
  return kept;
}

/** The steps after the opening edge. Stray characters that stand together become one match. */
function pathTo(last: Step | null): Match[] {
  const path: Match[] = [];
  for (let step = last; step?.previous; step = step.previous) {
    if (step.key === STRAY && path[path.length - 1]?.key === STRAY) {
      path[path.length - 1].start = step.start;
    } else {
      path.push(step);
    }
  }
  return path.reverse();
}
