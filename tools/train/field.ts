/**
 * A conditional random field over lattices, trained by AdaGrad. Each step moves the weights towards
 * what the right paths use and away from what the model expects of all paths.
 */
import type { Lattice, Profile } from './lattice';

const LEARNING_RATE = 0.2;
/** Damps the first steps, so that one faint gradient does not move a rare feature a whole step. */
const DAMPING = 0.3;
/** Paths this much less likely (in log-odds) than the best to the same place are not followed. */
const BEAM = 12;
const NEGLIGIBLE = 1e-4;

/** A way to reach a node, with its share of all the ways. */
interface Arrival {
  from: number;
  share: number;
}

export class Field {
  /** The features' weights, then one for each pair of tags. */
  readonly weights: Float32Array;
  private readonly squares: Float32Array;
  private readonly gradient: Float32Array;
  private touched: number[] = [];

  constructor(
    private readonly featureCount: number,
    headTagCount: number,
    private readonly tailTagCount: number,
  ) {
    this.weights = new Float32Array(featureCount + headTagCount * tailTagCount);
    this.squares = new Float32Array(this.weights.length).fill(DAMPING);
    this.gradient = new Float32Array(this.weights.length);
  }

  pairIndex(tailTag: number, headTag: number): number {
    return this.featureCount + headTag * this.tailTagCount + tailTag;
  }

  learn(lattice: Lattice): void {
    this.expect(lattice, this.arrivals(lattice, true), 1);
    this.expect(lattice, this.arrivals(lattice, false), -1);
    const { weights, squares, gradient } = this;
    for (const index of this.touched) {
      squares[index] += gradient[index] ** 2;
      weights[index] +=
        (LEARNING_RATE * gradient[index]) / Math.sqrt(squares[index]);
      gradient[index] = 0;
    }
    this.touched = [];
  }

  /** The forward pass: how each node is reached. */
  private arrivals(
    { profiles, starts, ends, right }: Lattice,
    rightOnly: boolean,
  ): Arrival[][] {
    const scores = new Float64Array(profiles.length);
    const endingAt: number[][] = Array.from(
      { length: ends[ends.length - 1] + 1 },
      (_, place) => (place ? [] : [0]),
    );
    const arrivals = new Array<Arrival[]>(profiles.length);
    let open: number[] = [];
    let best = 0;
    for (let node = 1, place = -1; node < profiles.length; node++) {
      if (rightOnly && !right[node]) {
        continue;
      }
      if (starts[node] !== place) {
        place = starts[node];
        best = Math.max(...endingAt[place].map(from => scores[from]));
        open = endingAt[place].filter(from => scores[from] > best - BEAM);
      }
      const profile = profiles[node];
      const ways: Arrival[] = [];
      let sum = 0;
      for (const from of open) {
        const share = Math.exp(
          scores[from] - best + this.pairScore(profiles[from], profile),
        );
        ways.push({ from, share });
        sum += share;
      }
      for (const way of ways) {
        way.share /= sum;
      }
      arrivals[node] = ways;
      scores[node] = best + Math.log(sum);
      for (const feature of profile.features) {
        scores[node] += this.weights[feature];
      }
      endingAt[ends[node]].push(node);
    }
    return arrivals;
  }

  /** The backward pass: hands each node's probability on to the nodes before it, and notes what they use. */
  private expect(
    { profiles }: Lattice,
    arrivals: Arrival[][],
    sign: number,
  ): void {
    const probabilities = new Float64Array(profiles.length).fill(1, -1);
    for (let node = profiles.length - 1; node > 0; node--) {
      if (probabilities[node] < NEGLIGIBLE) {
        continue;
      }
      for (const feature of profiles[node].features) {
        this.nudge(feature, sign * probabilities[node]);
      }
      for (const { from, share } of arrivals[node]) {
        const probability = probabilities[node] * share;
        probabilities[from] += probability;
        if (probability >= NEGLIGIBLE) {
          this.nudgePair(profiles[from], profiles[node], sign * probability);
        }
      }
    }
  }

  private pairScore(before: Profile, after: Profile): number {
    let score = 0;
    for (const headTag of after.headTags) {
      for (const tailTag of before.tailTags) {
        score += this.weights[this.pairIndex(tailTag, headTag)];
      }
    }
    return score;
  }

  private nudgePair(before: Profile, after: Profile, amount: number): void {
    for (const headTag of after.headTags) {
      for (const tailTag of before.tailTags) {
        this.nudge(this.pairIndex(tailTag, headTag), amount);
      }
    }
  }

  private nudge(index: number, amount: number): void {
    if (this.gradient[index] === 0) {
      this.touched.push(index);
    }
    this.gradient[index] += amount;
  }
}
