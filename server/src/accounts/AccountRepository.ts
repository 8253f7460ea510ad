import type { Account, CodeRecipient, Credentials } from '@katori/core/schemas/account.schemas';
import { and, desc, eq, ne, or } from 'drizzle-orm';
import type { Database } from '../database/database';
import { getSqlState } from '../database/databaseErrors';
import { HttpError } from '../http/HttpError';
import { accounts, sessions } from './accounts.tables';
import { createInvalidSessionError } from './authentication';
import { hashSecret, verifySecret } from './secretHash';

const UNIQUE_VIOLATION = '23505';
/** Bounds the hashing work of one sign-in. */
const MAX_ACCOUNTS_PER_ADDRESS = 3;

type AccountRow = typeof accounts.$inferSelect;

export interface OpenedAccount {
  account: Account;
  isNewAccount: boolean;
}

/** `row` is missing only when the account was deleted during the request. */
function convertToAccount(row: AccountRow | undefined): Account {
  if (row === undefined) {
    throw createInvalidSessionError();
  }
  const { id, email, isEmailVerified, phone, createdAt } = row;
  return { id, email, isEmailVerified, phone, createdAt: createdAt.toISOString() };
}

function createEmailTakenError(): HttpError {
  return new HttpError(409, 'email_taken', 'This e-mail address already has an account.');
}

export class AccountRepository {
  constructor(private readonly database: Database) {}

  async getAccount(accountId: string): Promise<Account> {
    const [row] = await this.database.select().from(accounts).where(eq(accounts.id, accountId));
    return convertToAccount(row);
  }

  async createPasswordAccount({ email, password }: Credentials): Promise<Account> {
    const [row] = await this.database
      .insert(accounts)
      .values({ email, passwordHash: await hashSecret(password) })
      .onConflictDoNothing()
      .returning();
    if (row === undefined) {
      throw createEmailTakenError();
    }
    return convertToAccount(row);
  }

  async findAccountByCredentials({ email, password }: Credentials): Promise<Account | undefined> {
    const rows = await this.database
      .select()
      .from(accounts)
      .where(or(eq(accounts.email, email), eq(accounts.releasedEmail, email)))
      // Nulls sort last, so the account that holds the address comes first.
      .orderBy(accounts.email, desc(accounts.createdAt))
      .limit(MAX_ACCOUNTS_PER_ADDRESS);
    for (const row of rows) {
      if (row.passwordHash !== null && (await verifySecret(row.passwordHash, password))) {
        return convertToAccount(row);
      }
    }
    if (rows.every(row => row.passwordHash === null)) {
      // An unknown address takes as long as a wrong password.
      await hashSecret(password);
    }
    return undefined;
  }

  /** Returns the verified account of `recipient`, who has entered a code, or creates an empty one. */
  async openVerifiedAccount(recipient: CodeRecipient): Promise<OpenedAccount> {
    const isEmail = 'email' in recipient;
    for (;;) {
      if (isEmail) {
        await this.releaseUnverifiedEmail(recipient.email);
      }
      const [createdRow] = await this.database
        .insert(accounts)
        .values(
          isEmail ? { email: recipient.email, isEmailVerified: true } : { phone: recipient.phone },
        )
        .onConflictDoNothing()
        .returning();
      const [row] = await this.database
        .select()
        .from(accounts)
        .where(
          isEmail
            ? and(eq(accounts.email, recipient.email), eq(accounts.isEmailVerified, true))
            : eq(accounts.phone, recipient.phone),
        );
      // `row` is missing when a password sign-up took the address just after its release.
      if (row) {
        return { account: convertToAccount(row), isNewAccount: createdRow !== undefined };
      }
    }
  }

  async setVerifiedEmail(accountId: string, email: string): Promise<Account> {
    await this.releaseUnverifiedEmail(email, accountId);
    try {
      const [row] = await this.database
        .update(accounts)
        .set({ email, isEmailVerified: true, releasedEmail: null })
        .where(eq(accounts.id, accountId))
        .returning();
      return convertToAccount(row);
    } catch (error) {
      throw getSqlState(error) === UNIQUE_VIOLATION ? createEmailTakenError() : error;
    }
  }

  /** Replaces the password and revokes every session, in one statement. */
  async resetPassword(accountId: string, password: string): Promise<void> {
    const revokedSessions = this.database
      .$with('revoked_sessions')
      .as(this.database.delete(sessions).where(eq(sessions.accountId, accountId)));
    await this.database
      .with(revokedSessions)
      .update(accounts)
      .set({ passwordHash: await hashSecret(password) })
      .where(eq(accounts.id, accountId));
  }

  /**
   * Takes `email` from an account that never verified it. That account may belong to someone who
   * mistyped the address, so it keeps its data, password and sessions.
   */
  private async releaseUnverifiedEmail(email: string, exceptAccountId?: string): Promise<void> {
    await this.database
      .update(accounts)
      .set({ email: null, releasedEmail: email })
      .where(
        and(
          eq(accounts.email, email),
          eq(accounts.isEmailVerified, false),
          exceptAccountId === undefined ? undefined : ne(accounts.id, exceptAccountId),
        ),
      );
  }
}
