import { getDatabaseUrl, hasDatabase } from '../../dev/database';
import { exitWithError } from '../../server/src/StartupError';

/** Vitest global set-up. Reports an unusable PostgreSQL once instead of in every test file. */
export default async function checkDatabase() {
  await hasDatabase(getDatabaseUrl()).catch(exitWithError);
}
