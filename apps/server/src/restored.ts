/** The step after restoring a backup: makes every device send all its rows again. */
import { runCommand } from './command';
import { openDatabase } from './db/database';
import { startNewEpoch } from './sync/cursor';

await runCommand(async settings => {
  const db = openDatabase(settings.DATABASE_URL);
  const accounts = await startNewEpoch(db).finally(() => db.$client.end());
  console.log(`Accounts whose devices will send their rows again: ${accounts}`);
});
