/** Expiry times, kept by the database's clock so that every process agrees. */
import { gt, sql, type Column, type SQL } from 'drizzle-orm';

export function minutesFromNow(minutes: number): SQL {
  return sql`now() + make_interval(mins => ${minutes})`;
}

export function unexpired(table: { expiresAt: Column }): SQL {
  return gt(table.expiresAt, sql`now()`);
}
