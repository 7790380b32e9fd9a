/** Clears out rows whose time is up. Each query checks expiry itself, so this only saves space. */
import { lt, sql } from 'drizzle-orm';

import { appleNonces, codes, sessions } from './accounts/tables';
import { attempts } from './attempts/tables';
import type { Database } from './db/database';
import { crashReports } from './diagnostics/tables';

const CRASH_REPORT_DAYS = 90;

export async function sweepExpired(db: Database): Promise<void> {
  for (const table of [sessions, codes, appleNonces, attempts]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await db
    .delete(crashReports)
    .where(
      lt(
        crashReports.receivedOn,
        sql`current_date - ${CRASH_REPORT_DAYS}::int`,
      ),
    );
}
