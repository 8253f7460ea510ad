import { hash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { sessions } from './accounts.tables';

const TOKEN_BYTES = 32;
const IDLE_LIFETIME_DAYS = 365;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Bearer tokens, stored as hashes. A session expires after `IDLE_LIFETIME_DAYS` without use. */
export class SessionRepository {
  private readonly selectSession;

  constructor(private readonly database: Database) {
    this.selectSession = database
      .select({ accountId: sessions.accountId, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('select_session');
  }

  /** Returns the new session's token. */
  async createSession(accountId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const expiresAt = addDays(new Date(), IDLE_LIFETIME_DAYS);
    await this.database
      .insert(sessions)
      .values({ tokenHash: hashToken(token), accountId, expiresAt });
    return token;
  }

  /** Returns the account of a valid `token`, and extends the session at most once a day. */
  async authenticateToken(token: string): Promise<string | undefined> {
    const tokenHash = hashToken(token);
    const [session] = await this.selectSession.execute({ tokenHash });
    const now = new Date();
    if (session === undefined || session.expiresAt <= now) {
      return undefined;
    }
    if (session.expiresAt < addDays(now, IDLE_LIFETIME_DAYS - 1)) {
      await this.database
        .update(sessions)
        .set({ expiresAt: addDays(now, IDLE_LIFETIME_DAYS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session.accountId;
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.delete(sessions).where(lt(sessions.expiresAt, new Date()));
  }
}
