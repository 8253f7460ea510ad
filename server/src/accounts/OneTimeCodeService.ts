import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeDelivery,
  type CodeRecipient,
  type SignInMethods,
} from '@katori/core/schemas/account.schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import type { JobQueue } from '../jobs/JobQueue';
import type { MailSender, SmsSender } from '../mail/sender.types';
import { oneTimeCodes } from './accounts.tables';
import { hashSecret, verifySecret } from './secretHash';

const MAX_ATTEMPT_COUNT = 5;

type CodeRow = typeof oneTimeCodes.$inferSelect;

interface CodeDependencies {
  database: Database;
  jobQueue: JobQueue;
  logger: Logger;
  mailSender?: MailSender;
  smsSender?: SmsSender;
}

export function getRecipientAddress(recipient: CodeRecipient): string {
  return 'email' in recipient ? recipient.email : recipient.phone;
}

function matchCodes(recipient: CodeRecipient, accountId?: string): SQL | undefined {
  return and(
    eq(oneTimeCodes.address, getRecipientAddress(recipient)),
    accountId === undefined
      ? isNull(oneTimeCodes.accountId)
      : eq(oneTimeCodes.accountId, accountId),
  );
}

/**
 * Sends and checks one-time codes. A code issued with an `accountId` only verifies that account's
 * address; one issued without it signs in or resets a password.
 */
export class OneTimeCodeService {
  constructor(private readonly dependencies: CodeDependencies) {}

  getSignInMethods(): SignInMethods {
    const { mailSender, smsSender } = this.dependencies;
    return { emailCode: mailSender !== undefined, phoneCode: smsSender !== undefined };
  }

  /** Replaces any earlier code. If sending fails, a job retries until the code expires. */
  async issueCode(recipient: CodeRecipient, accountId?: string): Promise<CodeDelivery> {
    const { database, jobQueue } = this.dependencies;
    const channel = 'email' in recipient ? 'email' : 'phone';
    if (!this.getSignInMethods()[`${channel}Code`]) {
      const medium = channel === 'email' ? 'e-mail' : 'SMS';
      throw new HttpError(
        422,
        'channel_unavailable',
        `This server does not send codes by ${medium}.`,
      );
    }

    const codeId = randomUUID();
    await database.delete(oneTimeCodes).where(matchCodes(recipient, accountId));
    await database.insert(oneTimeCodes).values({
      id: codeId,
      channel,
      address: getRecipientAddress(recipient),
      accountId,
      expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
    });
    try {
      await this.deliverCode(codeId);
      return { isDelayed: false };
    } catch (error) {
      this.dependencies.logger.error({ err: error }, 'Code delivery failed and will be retried');
      await jobQueue.enqueueJob('deliver-code', { codeId });
      return { isDelayed: true };
    }
  }

  /** Generates the digits on each attempt, so that no table or job holds them in plain text. */
  async deliverCode(codeId: string): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const [row] = await this.dependencies.database
      .update(oneTimeCodes)
      .set({ codeHash: await hashSecret(code) })
      .where(and(eq(oneTimeCodes.id, codeId), gt(oneTimeCodes.expiresAt, new Date())))
      .returning();
    if (row === undefined) {
      return;
    }
    await this.sendMessage(row, code).catch((error: Error) => {
      // A provider's reply may quote the address, which must not reach the log or the job table.
      throw new Error(error.message.replaceAll(row.address, '[recipient]'));
    });
  }

  /** Accepts a correct `code` once. Throws 400 for a wrong, used, expired or locked code. */
  async consumeCode(recipient: CodeRecipient, code: string, accountId?: string): Promise<void> {
    const { database } = this.dependencies;
    // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
    const rows = await database
      .update(oneTimeCodes)
      .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
      .where(
        and(
          matchCodes(recipient, accountId),
          lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(oneTimeCodes.expiresAt, new Date()),
        ),
      )
      .returning();
    for (const row of rows) {
      if (row.codeHash !== null && (await verifySecret(row.codeHash, code))) {
        const { rowCount } = await database.delete(oneTimeCodes).where(eq(oneTimeCodes.id, row.id));
        if (rowCount === 1) {
          return;
        }
      }
    }
    const message =
      rows.length === 0
        ? 'That code is no longer valid. Ask for a new one.'
        : "That code isn't right. Check the latest message and try again.";
    throw new HttpError(400, 'invalid_code', message);
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.dependencies.database
      .delete(oneTimeCodes)
      .where(lt(oneTimeCodes.expiresAt, new Date()));
  }

  private async sendMessage({ channel, address, accountId }: CodeRow, code: string): Promise<void> {
    const { mailSender, smsSender } = this.dependencies;
    const subject = `${code} is your Katori code`;
    const validity = `It expires ${CODE_LIFETIME_MINUTES} minutes after you asked for it. Don't share it.`;
    if (channel === 'phone') {
      await smsSender?.sendSms({ to: address, text: `${subject}. ${validity}` });
      return;
    }
    const purpose = accountId ? 'confirm your e-mail address' : 'sign in or reset your password';
    const paragraphs = [
      `Enter ${code} in Katori to ${purpose}.`,
      validity,
      "If you didn't ask for a code, you can ignore this message.",
    ];
    await mailSender?.sendMail({ to: address, subject, text: paragraphs.join('\n\n') });
  }
}
