import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { StartupError } from '../StartupError';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

/** Returns the driver's error when Drizzle has wrapped it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE code when PostgreSQL itself raised `error`. */
export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** True when a write violated a foreign key to `accounts`, whose names Drizzle generates. */
export function isAccountMissing(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && /_accounts_id_fk$/.test(cause.constraint ?? '');
}

/** True when a query got no answer, or PostgreSQL answered that it cannot serve it at present. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const sqlState = getSqlState(error);
  if (sqlState === undefined) {
    return error instanceof DrizzleQueryError;
  }
  return UNAVAILABLE_STATE_PATTERN.test(sqlState);
}

/** Explains why the first connection to `databaseUrl` failed, without printing the password. */
export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host, port, user } = new pg.Client(databaseUrl);
  const { code, message } = cause as NodeJS.ErrnoException;
  const isRefused = cause instanceof pg.DatabaseError || message.startsWith('SASL');
  const problem = isRefused
    ? `refused the login of user "${user}" (${message}). Set`
    : `is unreachable (${code ?? message}). Start it, or set`;
  return new StartupError(
    `PostgreSQL at ${host}:${port} ${problem} DATABASE_URL to a working address, ` +
      'as in postgres://user:password@localhost:5432/katori.',
    { cause },
  );
}
