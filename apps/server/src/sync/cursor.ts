/** A cursor says how far a device has pulled, and in which life of the database. */
import { sql } from 'drizzle-orm';

import { users, type UserRecord } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { Refusal } from '../http/refusal';

export function cursorAt(user: UserRecord, sequence: number): string {
  return `${user.syncEpoch}.${sequence}`;
}

export function sequenceOf(user: UserRecord, cursor: string): number {
  if (cursor === '') {
    return 0;
  }
  const [, epoch, digits] = cursor.match(/^([\da-f-]{36})\.(\d{1,15})$/) ?? [];
  if (!epoch) {
    throw new Refusal(
      'invalid_request',
      '`since` must be empty or a cursor from an earlier pull.',
    );
  }
  const sequence = Number(digits);
  // A cursor from the future betrays a restore whose last step was forgotten.
  if (epoch !== user.syncEpoch || sequence > user.syncSequence) {
    throw new Refusal(
      'server_restored',
      'The server was restored. Pull from the start and push every row again.',
    );
  }
  return sequence;
}

/** Voids every cursor, and returns the number of accounts. */
export async function startNewEpoch(db: Queryable): Promise<number> {
  const { rowCount } = await db
    .update(users)
    .set({ syncEpoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
