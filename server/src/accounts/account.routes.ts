import {
  accountSchema,
  codeDeliverySchema,
  emailCodeSchema,
  emailRecipientSchema,
} from '@katori/core/schemas/account.schemas';
import type { App } from '../http/http.types';
import { noContentSchema } from '../http/openApi';
import type { AccountRepository } from './AccountRepository';
import { deleteAccount, type DeletionDependencies } from './deleteAccount';
import type { OneTimeCodeService } from './OneTimeCodeService';
import { createRecipientLimits } from './recipientLimits';

interface AccountDependencies extends DeletionDependencies {
  accounts: AccountRepository;
  codes: OneTimeCodeService;
}

export function registerAccountRoutes(app: App, dependencies: AccountDependencies): void {
  const { accounts, codes } = dependencies;

  app.get(
    '/account',
    { schema: { summary: 'Get the signed-in account', response: { 200: accountSchema } } },
    request => accounts.getAccount(request.accountId),
  );

  app.post(
    '/account/email/code',
    {
      config: { rateLimit: { max: 20, timeWindow: '1 hour' } },
      preHandler: createRecipientLimits(app).countCodeRequest,
      schema: {
        summary: 'Send a code to the current or a new e-mail address',
        body: emailRecipientSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    request => codes.issueCode(request.body, request.accountId),
  );

  app.post(
    '/account/email/verify',
    {
      schema: {
        summary: "Make an address the account's verified e-mail address",
        body: emailCodeSchema,
        response: { 200: accountSchema },
      },
    },
    async request => {
      const { email, code } = request.body;
      await codes.consumeCode({ email }, code, request.accountId);
      return accounts.setVerifiedEmail(request.accountId, email);
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and all its data',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, request.accountId);
      // After restoring a backup, the operator repeats the deletions in the log.
      request.log.warn({ accountId: request.accountId }, 'Account deleted');
      return reply.status(204).send();
    },
  );
}
