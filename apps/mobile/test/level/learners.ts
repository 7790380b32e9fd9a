/** Simulated learners, whose knowledge is uneven in different ways. */

/** Park and Miller's generator. */
export function seededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  return () => (seed = (seed * 48_271) % modulus) / modulus;
}

const normal = random =>
  Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
const blurred = (rank, spread, random) =>
  rank * Math.exp(spread * normal(random));

/** Each says how hard a word is for one learner, who then knows the easiest so many. */
export const models = {
  // The estimator's own kind of curve.
  'S-curve': random => rank => rank * (1 / random() - 1) ** (1 / 2.5),
  'own order': random => rank => blurred(rank, 0.8, random),
  // A word is met in proportion to its frequency, and learned at the third meeting.
  reader: random => rank => -rank * Math.log(random() * random() * random()),
  topics(random) {
    const interest = Array.from({ length: 12 }, () => blurred(1, 0.8, random));
    return rank =>
      blurred(rank, 0.3, random) * interest[rank % interest.length];
  },
  forgetful: random => rank =>
    random() < 0.05 ? 1e9 : blurred(rank, 0.5, random),
  // One word in a hundred comes from a hobby, and is thirty times easier than its rank says.
  collector: random => rank =>
    random() < 0.01
      ? blurred(rank, 1, random) / 30
      : blurred(rank, 0.5, random),
};

/** Gives whether the learner knows the word of a rank. */
export function simulateLearner(model, size, ranks, random) {
  const hardnessOf = model(random);
  const hardness = Float64Array.from({ length: ranks }, (_, at) =>
    hardnessOf(at + 1),
  );
  const limit = hardness.slice().sort()[size - 1];
  return rank => hardness[rank - 1] <= limit;
}
