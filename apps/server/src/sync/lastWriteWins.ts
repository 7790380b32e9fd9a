/** The conflict rule: whether a row sent with some stamp replaces the stored one. */
import type { SentRow, Unfit } from './sentRow';

export interface Stamps {
  stamp: number;
  clampedFrom: number | null;
}

/** The stamps to store the sent row with, why it must wait, or that the stored row wins. */
export type Verdict = Stamps | Unfit | 'lost';

export function settle(
  { stamp, basedOn }: SentRow,
  stored: Stamps | undefined,
  now: number,
): Verdict {
  // A retry ties with its first try, even one that was clamped and has been edited since.
  if (stored && (stamp <= stored.stamp || stamp === stored.clampedFrom)) {
    return 'lost';
  }
  // The device can keep a copy of what it overwrites only if it has seen it.
  if (stored && basedOn !== null && basedOn < stored.stamp) {
    return {
      reason: 'It changed on another device. Pull, then send it again.',
    };
  }
  // Past the stored stamp, or two quick edits from a fast clock would be clamped into a tie.
  const latest = Math.max(now, (stored?.stamp ?? 0) + 1);
  return stamp > latest
    ? { stamp: latest, clampedFrom: stamp }
    : { stamp, clampedFrom: stored?.clampedFrom ?? null };
}
