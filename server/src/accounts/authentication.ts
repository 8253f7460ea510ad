import type { FastifyRequest } from 'fastify';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import type { SessionRepository } from './SessionRepository';

export function createInvalidSessionError(): HttpError {
  return new HttpError(401, 'invalid_session', 'You are signed out. Sign in again.');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw createInvalidSessionError();
  }
  return token;
}

/** Requires a valid bearer token on every route that is not marked `isPublic`. */
export function registerAuthentication(app: App, sessions: SessionRepository): void {
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const accountId = await sessions.authenticateToken(getBearerToken(request));
    if (accountId === undefined) {
      throw createInvalidSessionError();
    }
    request.accountId = accountId;
  });
}
