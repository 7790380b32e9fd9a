/** One round of sync, after which this device and the server hold the same rows. */
import { hasErrorCode } from '../api/apiError';
import { writeMeta } from '../db/meta';
import { queueEverything } from '../db/synced/syncQueue';
import type { Link } from './link';
import { pullChanges } from './pull';
import { pushChanges } from './push';

/** Pulls first, so that this device has seen whatever its own rows replace. */
export async function runRound(
  link: Link,
  onReceived: (rows: number) => void = () => {},
): Promise<void> {
  await catchUp(link, onReceived);
  const { someLost } = await pushChanges(link);
  if (someLost) {
    // Another device is at work, and its winners may have companions.
    await catchUp(link, onReceived);
  }
  await link.database.write(({ db, now }) =>
    writeMeta(db, 'syncedAt', now.toISOString()),
  );
}

async function catchUp(
  link: Link,
  onReceived: (rows: number) => void,
): Promise<void> {
  try {
    await pullChanges(link, onReceived);
  } catch (error) {
    if (!hasErrorCode(error, 'server_restored')) {
      throw error;
    }
    await startOver(link);
    await pullChanges(link, onReceived);
  }
}

/** A server restored from a backup may lack any row. */
function startOver({ database }: Link): Promise<void> {
  return database.write(async ({ db }) => {
    await queueEverything(db);
    await writeMeta(db, 'syncCursor', '');
  });
}
