/** The steps that the search leaves behind, and how the best path is read back from them. */
import { COST_UNIT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/lexicon';
import { heedCompanions, type Rival } from './companions';
import type { Match } from './match';
import { LONE_KANJI, STRAY } from './runs';

/** A match with the cheapest path that leads to it. */
export interface Step extends Match {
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

/** Engines keep whole numbers below 2^30 off the heap, unlike Infinity. */
export const UNREACHED = 1_000_000_000;
/** No company makes up for more than this. */
const CLOSE_CALL = 5 * COST_UNIT;

/** Relinks a list of rivals to hold only those up to a cost. */
export function within(rivals: Step | null, limit: number): Step | null {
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

/** `arrivals` has the steps that end at each place. `nextKey` is what follows the text. */
export function readPath(
  lexicon: Lexicon,
  arrivals: (Step | null)[],
  nextKey: number,
): Path {
  const { connections, keyHeads, keyLemmas, tailCount } = lexicon;
  const totalBefore = (key: number, step: Step): number =>
    step.total + connections[keyHeads[key] * tailCount + step.tail];

  let last: Step | null = null;
  let cost = UNREACHED;
  for (let step = arrivals[arrivals.length - 1]; step; step = step.rival) {
    if (totalBefore(nextKey, step) < cost) {
      cost = totalBefore(nextKey, step);
      last = step;
    }
  }
  const path = stepsUpTo(last);

  function rivalsAt(place: number): Rival[] | undefined {
    const taken = path[place];
    let rivals: Rival[] | undefined;
    for (let step = arrivals[taken.end]; step; step = step.rival) {
      if (
        step.start === taken.start &&
        keyLemmas[step.key] !== keyLemmas[taken.key]
      ) {
        const next = path[place + 1]?.key ?? nextKey;
        const margin = totalBefore(next, step) - totalBefore(next, taken);
        if (margin < CLOSE_CALL) {
          (rivals ??= []).push({ match: step, margin });
        }
      }
    }
    return rivals;
  }

  return { matches: heedCompanions(lexicon, path, rivalsAt), cost };
}

/** Leaves out the opening edge, and makes one run of unmatched characters that stand together. */
function stepsUpTo(last: Step | null): Step[] {
  const path: Step[] = [];
  let after: Step | undefined;
  for (let step = last; step?.previous; step = step.previous) {
    if (
      (step.key === STRAY || step.key === LONE_KANJI) &&
      after?.key === step.key
    ) {
      after.start = step.start;
    } else {
      path.push(step);
      after = step;
    }
  }
  return path.reverse();
}
