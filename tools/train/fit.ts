/** Fits the weights to a set of lattices, and names those that matter. */
import { pairFeature } from '../dictionary/lexicon/tags';
import { step } from '../dictionary/progress';
import type { Weights } from '../dictionary/sources/figures';
import { Field } from './field';
import type { Lattice, LatticeMaker } from './lattice';

const SAMPLE_EVERY = 10_000;
const LEAST_WEIGHT = 0.04;
/** A prime stride visits the lattices in a mixed order that is the same on every run. */
const STRIDES = [104_729, 130_363, 86_243];
const PASSES = STRIDES.length;

/** The weights jitter with the sentences seen last, so they are averaged over the last pass. */
async function averagedWeights(
  field: Field,
  lattices: Lattice[],
): Promise<Float32Array> {
  const sums = new Float32Array(field.weights.length);
  let samples = 0;
  for (const [pass, stride] of STRIDES.entries()) {
    await step(`Pass ${pass + 1} of ${PASSES}`, () => {
      for (let i = 1; i <= lattices.length; i++) {
        field.learn(lattices[(i * stride) % lattices.length]);
        if (
          pass === PASSES - 1 &&
          (i % SAMPLE_EVERY === 0 || i === lattices.length)
        ) {
          field.weights.forEach((weight, index) => (sums[index] += weight));
          samples++;
        }
      }
    });
  }
  return sums.map(sum => sum / samples);
}

export async function fit(
  lattices: Lattice[],
  { features, headTags, tailTags }: LatticeMaker,
): Promise<Weights> {
  const field = new Field(
    features.items.length,
    headTags.items.length,
    tailTags.items.length,
  );
  const fitted = await averagedWeights(field, lattices);
  const weights: Weights = new Map();
  const keep = (index: number, name: () => string): void => {
    if (Math.abs(fitted[index]) >= LEAST_WEIGHT) {
      weights.set(name(), fitted[index]);
    }
  };
  features.items.forEach((feature, index) => keep(index, () => feature));
  headTags.items.forEach((headTag, head) =>
    tailTags.items.forEach((tailTag, tail) =>
      keep(field.pairIndex(tail, head), () => pairFeature(tailTag, headTag)),
    ),
  );
  return weights;
}
