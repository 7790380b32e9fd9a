/** Crash reports. They are dated to the day, so that no time ties one to a user's calls. */
import type { CrashReport } from '@surayomi/contract';
import { date, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

export const crashReports = pgTable('crash_reports', {
  id: uuid().primaryKey().defaultRandom(),
  receivedOn: date().notNull().defaultNow(),
  report: jsonb().$type<CrashReport>().notNull(),
});
