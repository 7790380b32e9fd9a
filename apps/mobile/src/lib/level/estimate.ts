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

/** The ranks at which a curve may have fallen by half. */
const MIDPOINTS = geometricSteps(5, LAST_RANK, 48);
const families = STEEPNESSES.flatMap(steepness =>
  CEILINGS.map(ceiling => ({
    steepness,
    ceiling,
    scales: MIDPOINTS.map(midpoint => midpoint ** -steepness),
  })),
);
const CURVES = families.length * MIDPOINTS.length;

/** The chance of knowing the word of this rank, on each curve. */
function chancesAt(rank: number): number[] {
  const chances: number[] = [];
  for (const { steepness, ceiling, scales } of families) {
    const fall = rank ** steepness;
    for (const scale of scales) {
      chances.push(ceiling / (1 + fall * scale));
    }
  }
  return chances;
}

/** A curve's vocabulary is the area under it. */
function measureLogSizes(): number[] {
  const edges = geometricSteps(1, LAST_RANK, 40);
  const sizes = new Array<number>(CURVES).fill(0);
  edges.slice(1).forEach((end, at) => {
    chancesAt((edges[at] + end) / 2).forEach((chance, curve) => {
      sizes[curve] += chance * (end - edges[at]);
    });
  });
  return sizes.map(Math.log);
}

let logSizes: number[] | undefined;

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
  logSizes ??= measureLogSizes();
  const weights = logSizes.map(logSize => {
    const surprise = (logSize - Math.log(guess)) / GUESS_SPREAD;
    return Math.exp(-(surprise * surprise) / 2);
  });
  for (const { rank, known } of answers) {
    chancesAt(rank).forEach((chance, curve) => {
      weights[curve] *= SLIPS + (1 - 2 * SLIPS) * (known ? chance : 1 - chance);
    });
  }
  const total = weights.reduce((sum, weight) => sum + weight);
  const mean = (values: readonly number[]): number =>
    values.reduce((sum, value, curve) => sum + weights[curve] * value, 0) /
    total;

  return {
    size: Math.exp(mean(logSizes)),
    reach: chance => lastRankWhere(rank => mean(chancesAt(rank)) >= chance),
  };
}
