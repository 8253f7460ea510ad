import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { createConnectionError } from './databaseErrors';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** Opens a connection pool. Throws a `StartupError` when the first connection fails. */
export async function connectDatabase(config: Config, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    application_name: 'katori',
  });
  // An 'error' event without a listener ends the process. A broken client always emits one, and
  // the pool repeats it if the client was idle.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(config.DATABASE_URL, error);
  }
  return drizzle(pool);
}
