/** The conflict rule: whether a row sent with some stamp replaces the stored one. */
export interface Stamps {
  stamp: number;
  clampedFrom: number | null;
}

/** The stamps to store the sent row with, or null if the stored row wins. */
export function settle(
  sent: number,
  stored: Stamps | undefined,
  now: number,
): Stamps | null {
  // A retry ties with its first try, even one that was clamped and has been edited since.
  if (stored && (sent <= stored.stamp || sent === stored.clampedFrom)) {
    return null;
  }
  // Past the stored stamp, or two quick edits from a fast clock would be clamped into a tie.
  const latest = Math.max(now, (stored?.stamp ?? 0) + 1);
  return sent > latest
    ? { stamp: latest, clampedFrom: sent }
    : { stamp: sent, clampedFrom: stored?.clampedFrom ?? null };
}
