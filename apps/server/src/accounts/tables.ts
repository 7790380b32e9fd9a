/** Users, and what proves that a caller is one of them. */
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique('users_email_unique'),
  emailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  appleSubject: text().unique('users_apple_subject_unique'),
  /** Good only for withdrawing Apple's grant, and only together with our private key. */
  appleRefreshToken: text(),
  diagnosticsEnabled: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  /** The sequence number of the last row stored. */
  syncSequence: bigint({ mode: 'number' }).notNull().default(0),
  /** Changed after a restore, which makes every older cursor void. */
  syncEpoch: uuid().notNull().defaultRandom(),
});
export type UserRecord = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    previousTokenHash: text().unique('sessions_previous_token_hash_unique'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sessions_by_user').on(table.userId)],
);

export const codes = pgTable(
  'codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['verify', 'reset'] }).notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ name: 'codes_pkey', columns: [table.userId, table.purpose] }),
  ],
);

export const appleNonces = pgTable('apple_nonces', {
  nonce: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/**
 * Tells a deleted account from one that a restored backup lacks: a device wipes
 * itself for the first, and must not for the second.
 */
export const deletedAccounts = pgTable('deleted_accounts', {
  userIdHash: text().primaryKey(),
});
