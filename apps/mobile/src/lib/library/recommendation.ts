/** Which texts suit the learner now. */
import { settledComprehension, type ListedText } from './listing';

/** In percent, both ends included. */
export const IDEAL_RANGE = { min: 85, best: 92, max: 98 } as const;

export type Fit = 'justRight' | 'stretch' | 'easy';

export function fitOf(comprehension: number): Fit {
  if (comprehension < IDEAL_RANGE.min) {
    return 'stretch';
  }
  return comprehension > IDEAL_RANGE.max ? 'easy' : 'justRight';
}

/** Unfinished texts that have a figure: those in the ideal range first, each group by distance from its best. */
export function recommend<T extends ListedText>(texts: readonly T[]): T[] {
  return texts
    .flatMap(text => {
      const figure = settledComprehension(text);
      return figure === null || text.finishedAt !== null
        ? []
        : {
            text,
            group: fitOf(figure) === 'justRight' ? 0 : 1,
            // In tenths, so that 91.9 and 92.1 tie exactly.
            distance: Math.round(10 * Math.abs(figure - IDEAL_RANGE.best)),
          };
    })
    .sort((a, b) => a.group - b.group || a.distance - b.distance)
    .map(({ text }) => text);
}
