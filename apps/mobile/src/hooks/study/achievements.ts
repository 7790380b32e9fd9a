/** The learner's progress, and the achievements that it unlocks. */
import { useEffect } from 'react';

import {
  readGrowth,
  readProgress,
  type Progress,
} from '../../db/achievements/progress';
import type { Tier } from '../../lib/achievements/tiers';
import { watchAchievements } from '../../services/study/achievements';
import { useLearner } from '../../store/learner';
import { useLocalQuery, type Query } from '../local';

export type { Progress };

export function useProgress(): Query<Progress> {
  return useLocalQuery(['achievements', 'progress'], readProgress);
}

export function useGrowth(today: number, span: number): Query<number[]> {
  return useLocalQuery(
    ['achievements', 'growth', today, span],
    db => readGrowth(db, today, span),
    {
      keepPrevious: true,
    },
  );
}

/** Mount it once, with an `onEarned` that stays the same. */
export function useUnlocking(onEarned: (tier: Tier) => void): void {
  const learner = useLearner();
  useEffect(() => watchAchievements(learner, onEarned), [learner, onEarned]);
}
