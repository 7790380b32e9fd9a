/** Reads, changes and deletes an account. */
import type { User } from '@surayomi/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction, type Queryable } from '../db/database';
import { Refusal } from '../http/refusal';
import { sha256 } from './hashes';
import { deletedAccounts, users, type UserRecord } from './tables';

export function publicUser(user: UserRecord): User {
  return {
    id: user.id,
    email: user.email,
    emailVerified: user.emailVerified,
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
    diagnosticsEnabled: user.diagnosticsEnabled,
  };
}

export function accountDeleted(): Refusal {
  return new Refusal('account_deleted', 'This account has been deleted.');
}

/** The caller's own row, which is missing only if another device has just deleted it. */
export function ownRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw accountDeleted();
  }
  return row;
}

export async function readUser(
  db: Queryable,
  userId: string,
): Promise<UserRecord> {
  return ownRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function findUserByEmail(
  db: Queryable,
  email: string,
): Promise<UserRecord | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: Partial<UserRecord>,
): Promise<UserRecord> {
  return ownRow(
    await db.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

/** Every table that names a user cascades from this one row. */
export async function deleteUser(
  { db, apple, inBackground }: Context,
  userId: string,
): Promise<void> {
  const { appleRefreshToken } = await inTransaction(db, async tx => {
    const user = ownRow(
      await tx.delete(users).where(eq(users.id, userId)).returning(),
    );
    await tx.insert(deletedAccounts).values({ userIdHash: sha256(userId) });
    return user;
  });
  if (apple && appleRefreshToken) {
    inBackground("revoking Apple's grant", apple.revoke(appleRefreshToken));
  }
}

export async function wasDeleted(
  db: Queryable,
  userId: string,
): Promise<boolean> {
  return (
    (await db.$count(
      deletedAccounts,
      eq(deletedAccounts.userIdHash, sha256(userId)),
    )) > 0
  );
}
