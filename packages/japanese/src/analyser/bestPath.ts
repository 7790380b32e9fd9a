/** Finds the cheapest way to cover a text with matches: a Viterbi search with a beam. */
import { noEnding } from '../conjugation/endings';
import { COST_UNIT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { createLookUp } from './lookUp';
import type { Match, OnMatch } from './match';
import { createMatcher } from './matcher';
import { EDGE, matchStray, SPACE } from './runs';
import { readPath, UNREACHED, within, type Path, type Step } from './steps';

export interface Surroundings {
  keyCosts: Int16Array;
  /** The words on either side, where the text is not a whole phrase. */
  before?: Match;
  after?: Match;
  /** An extra cost for each match. */
  judge?: (match: Match) => number;
}

/** A step this much dearer than the best one to the same place is given up. */
const BEAM = 6 * COST_UNIT;

function tailOf(lexicon: Lexicon, { key, ending }: Match): number {
  return ending.exit < 0
    ? lexicon.keyTails[key]
    : lexicon.exitTails[ending.exit];
}

export function bestPath(
  lexicon: Lexicon,
  text: string,
  { keyCosts, before, after, judge }: Surroundings,
): Path {
  const { keyHeads, keyTails, exitTails, connections, tailCount, quirkCosts } =
    lexicon;
  const matchAt = createMatcher(createLookUp(lexicon, keyCosts, false), text);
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
    total += keyCosts[key] + ending.cost + quirkCosts[quirk];
    if (judge) {
      total += judge({ start, end, key, ending });
    }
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
      arrivals[start] = open;
      matched = false;
      matchAt(start, extend);
      if (!matched) {
        matchStray(text, start, extend);
      }
    }
  }
  return readPath(lexicon, arrivals, after?.key ?? EDGE);
}
