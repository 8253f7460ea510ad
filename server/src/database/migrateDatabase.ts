import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `changeSchema` under an advisory lock, so that replicas which start together take turns. */
export async function runWithSchemaLock(
  database: Database,
  changeSchema: () => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('katori.schema'))`);
    await changeSchema();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export function migrateDatabase(database: Database): Promise<void> {
  return runWithSchemaLock(database, () =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
