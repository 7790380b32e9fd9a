/** Training moves the weights towards the right path. */
import { expect, test } from 'vitest';
import { Field } from '../train/field';

test('a feature of the right path gains what its rival loses, and a shared one stays put', () => {
  const [SHARED, WHOLE, HALF] = [0, 1, 2];
  const profile = (...features: number[]) => ({
    features,
    headTags: [],
    tailTags: [],
  });
  const field = new Field(3, 0, 0);
  // Two characters, as one word or as two.
  field.learn({
    profiles: [
      profile(),
      profile(SHARED, WHOLE),
      profile(SHARED),
      profile(HALF),
      profile(),
    ],
    starts: new Int16Array([-1, 0, 0, 1, 2]),
    ends: new Int16Array([0, 2, 1, 2, 3]),
    right: new Uint8Array([1, 1, 0, 0, 1]),
  });
  expect(field.weights[WHOLE]).toBeGreaterThan(0);
  expect(field.weights[HALF]).toBeCloseTo(-field.weights[WHOLE]);
  expect(field.weights[SHARED]).toBeCloseTo(0);
});
