/**
 * Looks after the learner's media folder. A file stays while a text uses it or
 * a screen holds its slot; everything else is swept away, whether its text was
 * deleted here or by sync, its form was dropped, or the app was killed.
 */
import type { Database } from '../../db/database';
import { pruneAttachments } from '../../db/media/attachments';
import type { Device } from '../../device/device';
import { createQueue } from '../../lib/async/queue';
import type { Sync } from '../../sync/sync';

/** Room for a new file, and whatever is kept beside it. */
export interface Slot {
  /** The start of their paths. */
  stem: string;
  /** Removes them, unless a text has taken them on. */
  release(): Promise<void>;
}

export interface MediaStore {
  reserve(): Slot;
  /** Sweeps now, and after every change to a text and every round of sync. */
  keepUp(): Promise<void>;
  stop(): Promise<void>;
}

function stemOf(path: string): string {
  return path.replace(/\.[^/]*$/, '');
}

export function createMediaStore(
  database: Database,
  device: Device,
  userId: string,
  sync: Pick<Sync, 'status' | 'subscribe'>,
): MediaStore {
  const inTurn = createQueue();
  const reserved = new Set<string>();
  let subscriptions: (() => void)[] = [];
  let caughtUp = false;
  let stopped = false;

  async function removeUnused(): Promise<void> {
    const { files } = device.media;
    // In this order, a file that passes from a slot to a text is seen in one or the other.
    const paths = (await files.list(userId)).map(name => `${userId}/${name}`);
    const wanted = new Set(reserved);
    const used = await database.write(tx => pruneAttachments(tx, caughtUp));
    used.forEach(path => wanted.add(stemOf(path)));
    const unused = paths.filter(path => !wanted.has(stemOf(path)));
    await Promise.all(unused.map(path => files.remove(path)));
  }

  /** What one sweep fails to remove, the next one finds again. */
  function sweep(): Promise<void> {
    return inTurn(async () => (stopped ? undefined : removeUnused())).catch(
      () => undefined,
    );
  }

  function onWritten(tables: ReadonlySet<string>): void {
    if (tables.has('texts') || tables.has('attachments')) {
      sweep();
    }
  }

  function onSyncChanged(): void {
    const { running, problem } = sync.status();
    caughtUp = !running && !problem;
    if (caughtUp) {
      sweep();
    }
  }

  return {
    reserve() {
      const stem = `${userId}/${device.randomId()}`;
      reserved.add(stem);
      return {
        stem,
        release() {
          reserved.delete(stem);
          return sweep();
        },
      };
    },
    keepUp() {
      subscriptions = [
        database.onChange(onWritten),
        sync.subscribe(onSyncChanged),
      ];
      return sweep();
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      return inTurn(async () => {
        stopped = true;
      });
    },
  };
}
