import {
  codeDeliverySchema,
  sessionSchema,
  signInMethodsSchema,
} from '@katori/core/schemas/account.schemas';
import { z } from 'zod';
import type { HttpClient } from '../config/HttpClient';
import type { AuthApi } from '../types/api.types';
import { ApiError } from './ApiError';

export function createAuthService(client: HttpClient): AuthApi {
  return {
    getSignInMethods: () => client.sendRequest(signInMethodsSchema, { url: '/auth/methods' }),
    signUp: credentials => client.postData(sessionSchema, '/auth/sign-up', credentials),
    signIn: credentials => client.postData(sessionSchema, '/auth/sign-in', credentials),
    requestCode: recipient => client.postData(codeDeliverySchema, '/auth/code', recipient),
    signInWithCode: request => client.postData(sessionSchema, '/auth/code/sign-in', request),
    resetPassword: request => client.postData(sessionSchema, '/auth/password-reset', request),
    async signOut(token) {
      const headers = { Authorization: `Bearer ${token}` };
      const config = { method: 'POST', url: '/auth/sign-out', data: {}, headers };
      try {
        await client.sendRequest(z.unknown(), config);
      } catch (error) {
        if (!(error instanceof ApiError && error.kind === 'unauthorised')) {
          throw error;
        }
      }
    },
  };
}
