/** What a signed-in learner can do to the account as a whole. */
import { measureQueue } from '../../db/synced/syncQueue';
import { createQueue } from '../../lib/async/queue';
import { isoDay } from '../../lib/dates';
import type { Learner } from '../learner';
import type { Services } from '../services';

const inTurn = createQueue();

/** Holds a choice that the server has yet to hear of. */
function choiceKey(userId: string): string {
  return `${userId}.diagnosticsChoice`;
}

/** Exchanges the account's details with the server. If that fails, the next call does it. */
export function refreshAccount({
  api,
  sessions,
  device: { settings },
  userId,
}: Learner): Promise<void> {
  const key = choiceKey(userId);
  return inTurn(async () => {
    const choice = settings.get(key);
    const user = await (choice === undefined
      ? api.account()
      : api.updateAccount({ diagnosticsEnabled: choice === 'true' }));
    if (settings.get(key) === choice) {
      settings.remove(key);
      await sessions.updateUser(user);
    }
  }).catch(() => undefined);
}

/** Holds on this device at once, with or without a connection. */
export async function chooseDiagnostics(
  learner: Learner,
  diagnosticsEnabled: boolean,
): Promise<void> {
  const { sessions, device, userId } = learner;
  const user = sessions.current()?.user;
  if (user) {
    device.settings.set(choiceKey(userId), String(diagnosticsEnabled));
    await sessions.updateUser({ ...user, diagnosticsEnabled });
    await refreshAccount(learner);
  }
}

export interface ExportOutcome {
  /** False when the learner cancels the system's dialog. */
  saved: boolean;
  /** Changes that the server refused, and that the file therefore lacks. */
  leftOut: number;
}

export async function exportAccount({
  sync,
  api,
  database,
  device,
}: Learner): Promise<ExportOutcome> {
  await sync.now();
  const { refused } = await database.read(measureQueue);
  const saved = await device.documents.save({
    name: `surayomi-${isoDay(device.now())}.json`,
    mimeType: 'application/json',
    content: await api.exportData(),
  });
  return { saved, leftOut: refused };
}

/** The learner's data stays on the device, unsent edits included. */
export async function signOut({ api, sessions }: Services): Promise<void> {
  const session = sessions.current();
  await sessions.clear();
  if (session) {
    // Unrevoked, a token that nobody holds any more just expires.
    await api.logout(session.refreshToken).catch(() => undefined);
  }
}
