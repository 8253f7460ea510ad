import { integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

/** One row per account: the answers counted in the period that ends at `resetsAt`. */
export const coachQuotas = pgTable('coach_quotas', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  answerCount: integer('answer_count').notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
