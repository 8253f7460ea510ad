import {
  codeDeliverySchema,
  codeRecipientSchema,
  codeSignInRequestSchema,
  passwordResetRequestSchema,
  sessionSchema,
  signInMethodsSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type Session,
} from '@katori/core/schemas/account.schemas';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import { noContentSchema } from '../http/openApi';
import type { AccountRepository, OpenedAccount } from './AccountRepository';
import { getBearerToken } from './authentication';
import type { OneTimeCodeService } from './OneTimeCodeService';
import { createRecipientLimits } from './recipientLimits';
import type { SessionRepository } from './SessionRepository';

/** The limit per IP address is high because of carrier NAT; `recipientLimits` stops guessing. */
const PUBLIC_ROUTE_CONFIG = { isPublic: true, rateLimit: { max: 120, timeWindow: '1 minute' } };

interface AuthDependencies {
  accounts: AccountRepository;
  sessions: SessionRepository;
  codes: OneTimeCodeService;
}

export function registerAuthRoutes(
  app: App,
  { accounts, sessions, codes }: AuthDependencies,
): void {
  const limits = createRecipientLimits(app);

  async function startSession({ account, isNewAccount }: OpenedAccount): Promise<Session> {
    return { token: await sessions.createSession(account.id), account, isNewAccount };
  }

  app.get(
    '/auth/methods',
    {
      config: { isPublic: true },
      schema: {
        summary: 'List the channels for one-time codes',
        response: { 200: signInMethodsSchema },
      },
    },
    () => codes.getSignInMethods(),
  );

  app.post(
    '/auth/sign-up',
    {
      config: PUBLIC_ROUTE_CONFIG,
      schema: {
        summary: 'Create an account with a password',
        body: signUpRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => {
      const account = await accounts.createPasswordAccount(request.body);
      return startSession({ account, isNewAccount: true });
    },
  );

  app.post(
    '/auth/sign-in',
    {
      config: PUBLIC_ROUTE_CONFIG,
      preHandler: limits.countPasswordAttempt,
      schema: {
        summary: 'Sign in with a password',
        body: signInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => {
      const account = await accounts.findAccountByCredentials(request.body);
      if (account === undefined) {
        throw new HttpError(401, 'invalid_credentials', 'The e-mail address or password is wrong.');
      }
      await limits.refundPasswordAttempt(request);
      return startSession({ account, isNewAccount: false });
    },
  );

  app.post(
    '/auth/code',
    {
      config: PUBLIC_ROUTE_CONFIG,
      preHandler: limits.countCodeRequest,
      schema: {
        summary: 'Send a one-time code for signing in or resetting a password',
        body: codeRecipientSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    request => codes.issueCode(request.body),
  );

  app.post(
    '/auth/code/sign-in',
    {
      config: PUBLIC_ROUTE_CONFIG,
      schema: {
        summary: 'Sign in with a one-time code, creating the account if needed',
        body: codeSignInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => {
      const { code, ...recipient } = request.body;
      await codes.consumeCode(recipient, code);
      return startSession(await accounts.openVerifiedAccount(recipient));
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: PUBLIC_ROUTE_CONFIG,
      schema: {
        summary: 'Set a password with a one-time code and revoke all other sessions',
        body: passwordResetRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => {
      const { email, code, password } = request.body;
      await codes.consumeCode({ email }, code);
      const openedAccount = await accounts.openVerifiedAccount({ email });
      await accounts.resetPassword(openedAccount.account.id, password);
      return startSession(openedAccount);
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this session', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await sessions.deleteSession(getBearerToken(request));
      return reply.status(204).send();
    },
  );
}
