import type { CodeRecipient } from '@katori/core/schemas/account.schemas';
import type { FastifyRequest } from 'fastify';
import type { App } from '../http/http.types';
import { enforceRateLimit } from '../rateLimits/rateLimits';
import { getRecipientAddress } from './OneTimeCodeService';

type RequestHook = (request: FastifyRequest) => Promise<void>;

/** Limits per e-mail address or phone number, from any client. They need a validated body. */
interface RecipientLimits {
  countPasswordAttempt: RequestHook;
  refundPasswordAttempt: RequestHook;
  countCodeRequest: RequestHook;
}

export function createRecipientLimits(app: App): RecipientLimits {
  function createLimiter(name: string, max: number, timeWindow: string) {
    return app.createRateLimit({
      max,
      timeWindow,
      keyGenerator: request => `${name} ${getRecipientAddress(request.body as CodeRecipient)}`,
    });
  }
  const passwordLimiter = createLimiter('password', 10, '15 minutes');
  const codeLimiter = createLimiter('code', 5, '15 minutes');
  const dailyCodeLimiter = createLimiter('daily-code', 20, '1 day');

  return {
    countPasswordAttempt: request => enforceRateLimit(passwordLimiter, request),
    async refundPasswordAttempt(request) {
      await passwordLimiter(request, { refund: true });
    },
    async countCodeRequest(request) {
      await enforceRateLimit(codeLimiter, request);
      await enforceRateLimit(dailyCodeLimiter, request);
    },
  };
}
