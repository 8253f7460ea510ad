import pg from 'pg';
import { createConnectionError, getSqlState } from '../server/src/database/databaseErrors';
import { StartupError } from '../server/src/StartupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/katori';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns `DATABASE_URL` or its default, optionally with `databaseName` in place of its database. */
export function getDatabaseUrl(databaseName?: string): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError(`DATABASE_URL must be a URL like ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseName === undefined ? databaseUrl : replaceDatabaseName(databaseUrl, databaseName);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  query: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw createConnectionError(databaseUrl, error);
    });
    return await client.query(query, values);
  } finally {
    await client.end();
  }
}

/** Throws a `StartupError` that says what to do when PostgreSQL is unreachable or refuses the login. */
export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const query = 'select 1 from pg_database where datname = $1';
  const result = await runMaintenanceQuery(databaseUrl, query, [getDatabaseName(databaseUrl)]);
  return result.rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    return;
  }
  const quotedName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  try {
    await runMaintenanceQuery(databaseUrl, `create database ${quotedName}`);
  } catch (error) {
    if (getSqlState(error) === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError(
        `PostgreSQL refused to create the database ${quotedName}. ` +
          'Grant CREATEDB to the user in DATABASE_URL, or name another user there.',
      );
    }
    throw error;
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const quotedName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${quotedName} with (force)`);
}
