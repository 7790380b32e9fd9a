/** What can be earned, and which of it a learner is shown. */
import type { Payload } from '@surayomi/contract';

export const kinds = ['streak', 'words', 'texts'] as const;
export type Kind = (typeof kinds)[number];

export type Achievement = Payload<'achievements'>;

export interface Tier {
  /** Part of the stored format. */
  code: string;
  kind: Kind;
  /** Days in a row, words known or texts finished. */
  goal: number;
}

const goals: Record<Kind, number[]> = {
  streak: [3, 7, 14, 30, 60, 100, 200, 365],
  words: [1, 10, 50, 100, 250, 500, 1000, 2000, 3000, 5000, 10_000, 20_000],
  texts: [1, 3, 5, 10, 25, 50, 100, 200],
};

/** The easiest first. */
export function tiersOf(kind: Kind): Tier[] {
  return goals[kind].map(goal => ({ code: `${kind}-${goal}`, kind, goal }));
}

function involvesOnly(
  { textIds }: Achievement,
  textId: string | undefined,
): boolean {
  return textIds.length > 0 && textIds.every(id => id === textId);
}

export interface Standing {
  /** The highest first. */
  earned: (Tier & Achievement)[];
  next: Tier | undefined;
}

/** An achievement that involves only the open text is left out. */
export function standingIn(
  kind: Kind,
  achievements: readonly Achievement[],
  openTextId?: string,
): Standing {
  const byCode = new Map(achievements.map(one => [one.code, one]));
  const ladder = tiersOf(kind);
  const earned = ladder.flatMap(tier => {
    const achievement = byCode.get(tier.code);
    return achievement && !involvesOnly(achievement, openTextId)
      ? [{ ...tier, ...achievement }]
      : [];
  });
  return {
    earned: earned.reverse(),
    next: ladder.find(tier => !byCode.has(tier.code)),
  };
}
