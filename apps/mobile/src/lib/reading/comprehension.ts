/** How much of a text the learner will understand. */

/** Known tokens as a percentage of all word tokens, to one decimal. Null for a text without words. */
export function comprehension(
  knownCount: number,
  wordCount: number,
): number | null {
  return wordCount === 0
    ? null
    : Math.round((1000 * knownCount) / wordCount) / 10;
}

export function formatComprehension(percent: number): string {
  return `${percent.toFixed(1)}%`;
}
