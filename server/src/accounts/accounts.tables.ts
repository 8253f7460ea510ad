import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').unique(),
    isEmailVerified: boolean('is_email_verified').notNull().default(false),
    /** An unverified address that its owner has claimed. It still works with this password. */
    releasedEmail: text('released_email'),
    phone: text('phone').unique(),
    passwordHash: text('password_hash'),
    /** The highest `version` given to a diary row of this account. */
    diaryVersion: bigint('diary_version', { mode: 'number' }).notNull().default(0),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.releasedEmail)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  table => [index().on(table.accountId)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: uuid('id').primaryKey(),
    channel: text('channel', { enum: ['email', 'phone'] }).notNull(),
    address: text('address').notNull(),
    /** Set for a code that verifies this account's address; `null` for a sign-in code. */
    accountId: uuid('account_id').references(() => accounts.id, { onDelete: 'cascade' }),
    /** `null` until the first attempt to send. */
    codeHash: text('code_hash'),
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  table => [index().on(table.address)],
);
