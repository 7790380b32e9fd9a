/** Unlocks achievements in the background, and picks out those that the learner has just earned here. */
import { unlockAchievements } from '../../db/achievements/unlock';
import { kinds, type Kind, type Tier } from '../../lib/achievements/tiers';
import { createAlarm } from '../../lib/async/alarm';
import type { Learner } from '../learner';

const sourceTables: Record<Kind, string> = {
  streak: 'study_days',
  words: 'words',
  texts: 'finishes',
};

/** The screen refreshes first, and a run of taps is looked at once. */
export const UNLOCK_AFTER_MS = 500;

/** A goal reached longer ago than this was not reached by the act just made. */
const NEWS_MS = 60_000;

/** Returns the way to stop. `onEarned` gets only the highest of several tiers reached at once. */
export function watchAchievements(
  { database, sync, device }: Pick<Learner, 'database' | 'sync' | 'device'>,
  onEarned: (tier: Tier) => void,
): () => void {
  const alarm = createAlarm(unlock);
  const actedOn = new Set<Kind>();
  let isDue = true;

  async function unlock(): Promise<void> {
    isDue = false;
    // After a failure they are still reached, and the next look finds them.
    const unlocked = await database.write(unlockAchievements).catch(() => []);
    // Read only now, since an act may have been stored while the look waited for its turn.
    for (const kind of actedOn) {
      const highest = unlocked.filter(one => one.kind === kind).at(-1);
      if (highest && device.now() - Date.parse(highest.unlockedAt) < NEWS_MS) {
        onEarned(highest);
      }
    }
    actedOn.clear();
  }

  /** Until the first sync ends, the account's own achievements may still be on their way. */
  function plan(): void {
    if (isDue && sync.status().hasSynced) {
      alarm.ringWithin(UNLOCK_AFTER_MS);
    }
  }

  function onWritten(tables: ReadonlySet<string>): void {
    // Analysis adds words without queueing any, and only a pull also stores its cursor.
    const isSynced = tables.has('sync_state');
    const isPull = tables.has('meta');
    for (const kind of kinds) {
      if (isSynced && tables.has(sourceTables[kind])) {
        isDue = true;
        if (!isPull) {
          actedOn.add(kind);
        }
      }
    }
    plan();
  }

  const stops = [
    database.onChange(onWritten),
    sync.subscribe(plan),
    alarm.cancel,
  ];
  plan();
  return () => stops.forEach(stop => stop());
}
