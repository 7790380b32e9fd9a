/** Unlocks achievements wherever the learner is, and announces each in a toast. */
import { useCallback, useEffect, useState } from 'react';

import { useCurrentToast, useShowToast } from '../../components';
import { useUnlocking } from '../../hooks/study/achievements';
import { useT } from '../../i18n/wording';
import type { Tier } from '../../lib/achievements/tiers';

export function AchievementAnnouncer(): null {
  const t = useT();
  const showToast = useShowToast();
  const [waiting, setWaiting] = useState<Tier[]>([]);
  // The act that earned it may be offering Undo, which must not be pushed aside.
  const isFree = useCurrentToast() === null;

  useUnlocking(useCallback(tier => setWaiting(tiers => [...tiers, tier]), []));

  useEffect(() => {
    if (isFree && waiting.length > 0) {
      const { kind, goal } = waiting[0];
      const name = t(`achievements.names.${kind}`, { count: goal });
      showToast(t('achievements.announcement', { name }));
      setWaiting(tiers => tiers.slice(1));
    }
  }, [isFree, waiting, showToast, t]);

  return null;
}
