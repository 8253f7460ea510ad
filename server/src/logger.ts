import pg from 'pg';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database/databaseErrors';

/**
 * Keeps only the fields of an error that hold no user data. Drizzle's message lists the query's
 * parameters, and PostgreSQL's detail, and its message for a data exception (class 22), quote values.
 */
function serializeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, table, routine, message } = error;
    return { code, table, routine, message: code?.startsWith('22') ? 'Data exception' : message };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines, by default to standard output without blocking. Pino flushes them on exit. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
