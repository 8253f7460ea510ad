import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createInvalidSessionError } from '../accounts/authentication';
import { isAccountMissing, isDatabaseUnavailable } from '../database/databaseErrors';
import { HttpError } from './HttpError';

const DATABASE_RETRY_SECONDS = 5;

function convertToHttpError(error: FastifyError): HttpError {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      "Katori's database is unavailable. Try again in a moment.",
      DATABASE_RETRY_SECONDS,
    );
  }
  // The account was deleted during the request.
  if (isAccountMissing(error)) {
    return createInvalidSessionError();
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', message);
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

/** Sends any error as `{ code, message }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterSeconds } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.status(statusCode).send({ code, message });
}
