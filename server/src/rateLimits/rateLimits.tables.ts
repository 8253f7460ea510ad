import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Request counts shared by all replicas. Keys are hashed because they contain addresses. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text('key_hash').primaryKey(),
  count: integer('count').notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
