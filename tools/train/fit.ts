/** Fits the weights to a set of lattices, and names those that matter. */
import { pairFeature } from '../dictionary/lexicon/tags';
import { step } from '../dictionary/progress';
import type { Weights } from '../dictionary/sources/figures';
import { Field } from './field';
import type { Lattice, LatticeMaker } from './lattice';

const PASSES = Number(process.env.PASSES ?? 3);
const LEAST_WEIGHT = 0.04;
/** A prime stride visits the lattices in a mixed order that is the same on every run. */
const STRIDES = [104_729, 130_363, 86_243, 110_503, 216_091, 132_049];

export async function fit(
  lattices: Lattice[],
  { features, headTags, tailTags }: LatticeMaker,
): Promise<Weights> {
  const field = new Field(
    features.items.length,
    headTags.items.length,
    tailTags.items.length,
  );
  for (let pass = 0; pass < PASSES; pass++) {
    await step(`Pass ${pass + 1} of ${PASSES}`, () =>
      lattices.forEach((_, i) =>
        field.learn(lattices[(i * STRIDES[pass]) % lattices.length]),
      ),
    );
  }
  const weights: Weights = new Map();
  const keep = (index: number, name: () => string): void => {
    if (Math.abs(field.weights[index]) >= LEAST_WEIGHT) {
      weights.set(name(), field.weights[index]);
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
