/**
 * Estimates a vocabulary from a few answers. The chance of knowing a word falls with its rank
 * along an S-curve. Learners differ in where it falls, how steeply and from how high, so a grid
 * of such curves is weighed by how well each explains the answers.
 */

export interface RankedAnswer {
  rank: number;
  known: boolean;
}

export interface Estimate {
  /** How many words the learner knows. */
  size: number;
  /** The last rank whose word is known with at least this chance, or 0 if there is none. */
  reach(chance: number): number;
}

interface Curve {
  /** The rank at which the chance has fallen by half. */
  midpoint: number;
  steepness: number;
  ceiling: number;
}

const LAST_RANK = 30_000;
const STEEPNESSES = [1.2, 1.7, 2.4, 3.4, 5];
const CEILINGS = [1, 0.93];
/** The share of answers taken to be wrong, so that one slip of the thumb decides nothing. */
const SLIPS = 0.03;
/** How far off the learner's own guess may be, as a standard deviation of its logarithm. */
const GUESS_SPREAD = 1.3;

function geometricSteps(from: number, to: number, steps: number): number[] {
  return Array.from(
    { length: steps + 1 },
    (_, at) => from * (to / from) ** (at / steps),
  );
}

function chanceOn(
  { midpoint, steepness, ceiling }: Curve,
  rank: number,
): number {
  return ceiling / (1 + (rank / midpoint) ** steepness);
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function drawCurves(): (Curve & { logSize: number })[] {
  const edges = geometricSteps(1, LAST_RANK, 40);
  const bands = edges.slice(1).map((end, at) => ({
    middle: (edges[at] + end) / 2,
    width: end - edges[at],
  }));
  return geometricSteps(5, LAST_RANK, 60)
    .flatMap(midpoint =>
      STEEPNESSES.map(steepness => ({ midpoint, steepness })),
    )
    .flatMap(shape => CEILINGS.map(ceiling => ({ ...shape, ceiling })))
    .map(curve => ({
      ...curve,
      logSize: Math.log(
        sum(bands.map(({ middle, width }) => width * chanceOn(curve, middle))),
      ),
    }));
}

let drawn: ReturnType<typeof drawCurves> | undefined;

/** `holds` must be true up to some rank and false beyond it. */
function lastRankWhere(holds: (rank: number) => boolean): number {
  let [low, high] = [0, LAST_RANK];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    [low, high] = holds(middle) ? [middle, high] : [low, middle - 1];
  }
  return low;
}

/** `guess` is the size that the learner gave before starting. A few answers outweigh it. */
export function estimate(
  guess: number,
  answers: readonly RankedAnswer[],
): Estimate {
  const curves = (drawn ??= drawCurves());
  const weights = curves.map(curve => {
    const surprise = (curve.logSize - Math.log(guess)) / GUESS_SPREAD;
    return answers.reduce(
      (weight, { rank, known }) => {
        const yes = SLIPS + (1 - 2 * SLIPS) * chanceOn(curve, rank);
        return weight * (known ? yes : 1 - yes);
      },
      Math.exp(-(surprise ** 2) / 2),
    );
  });
  const total = sum(weights);
  const mean = (of: (curve: (typeof curves)[number]) => number): number =>
    curves.reduce((part, curve, at) => part + weights[at] * of(curve), 0) /
    total;

  return {
    size: Math.exp(mean(curve => curve.logSize)),
    reach: chance =>
      lastRankWhere(rank => mean(curve => chanceOn(curve, rank)) >= chance),
  };
}
