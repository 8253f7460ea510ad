import { accountSchema, codeDeliverySchema } from '@katori/core/schemas/account.schemas';
import { z } from 'zod';
import type { HttpClient } from '../config/HttpClient';
import type { AccountApi } from '../types/api.types';

export function createAccountService(client: HttpClient): AccountApi {
  return {
    getAccount: () => client.sendRequest(accountSchema, { url: '/account' }),
    requestEmailCode: email =>
      client.postData(codeDeliverySchema, '/account/email/code', { email }),
    verifyEmail: request => client.postData(accountSchema, '/account/email/verify', request),
    async deleteAccount() {
      // Never aborted: another request's 401 can end the session before the confirmation arrives.
      const { signal } = new AbortController();
      await client.sendRequest(z.unknown(), { method: 'DELETE', url: '/account', signal });
    },
  };
}
