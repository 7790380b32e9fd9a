/** How a text's tokens divide among the statuses. */
import type { Status } from '@surayomi/contract';

import { comprehension } from '../reading/comprehension';

type Counts = Record<'knownCount' | 'learningCount' | 'wordCount', number>;

/** In percent. The running total is what is rounded, so that the three add up to 100. */
export function sharesOf({
  knownCount,
  learningCount,
  wordCount,
}: Counts): Record<Status, number> {
  const known = comprehension(knownCount, wordCount) ?? 0;
  const marked = comprehension(knownCount + learningCount, wordCount) ?? 0;
  return { known, learning: marked - known, unknown: 100 - marked };
}
