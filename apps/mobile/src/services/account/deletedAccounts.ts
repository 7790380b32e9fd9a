/** Clears a deleted account off the device. It is noted first, so that a wipe cut short goes on at the next launch. */
import type { Device } from '../../device/device';
import { databaseName } from '../learner';

const NOTE = 'deletedAccount.';

export function noteDeletedAccount(device: Device, userId: string): void {
  device.settings.set(NOTE + userId, 'true');
}

/** Call it while no database is open. */
export async function wipeDeletedAccounts(device: Device): Promise<void> {
  const { settings } = device;
  const keys = settings.keys();
  const keysFrom = (prefix: string): string[] =>
    keys.filter(key => key.startsWith(prefix));

  for (const note of keysFrom(NOTE)) {
    const userId = note.slice(NOTE.length);
    await device.databases.remove(databaseName(userId));
    await device.media.files.removeAll(userId);
    keysFrom(`${userId}.`).forEach(key => settings.remove(key));
    settings.remove(note);
  }
}
