import { emailSchema, phoneSchema } from '@katori/core/schemas/account.schemas';
import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { accounts } from './accounts/accounts.tables';
import { deleteAccount } from './accounts/deleteAccount';
import { loadConfig } from './config';
import { connectDatabase } from './database/database';
import { JobQueue } from './jobs/JobQueue';
import { createLogger } from './logger';
import { FilePhotoStore } from './photos/FilePhotoStore';
import { exitWithError, StartupError } from './StartupError';

const IDENTIFIER_KINDS = [
  { schema: z.uuid(), column: accounts.id },
  { schema: emailSchema, column: accounts.email },
  { schema: phoneSchema, column: accounts.phone },
];

function matchAccount(identifier: string): SQL {
  for (const { schema, column } of IDENTIFIER_KINDS) {
    const parsed = schema.safeParse(identifier);
    if (parsed.success) {
      return eq(column, parsed.data);
    }
  }
  throw new StartupError(
    'Usage: npm run delete-account -- <e-mail address, phone number or account id>',
  );
}

async function runDeletion(identifier: string): Promise<void> {
  const condition = matchAccount(identifier);
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config, logger);

  const [account] = await database.select({ id: accounts.id }).from(accounts).where(condition);
  if (account === undefined) {
    throw new StartupError(`No account matches ${identifier}. Nothing was deleted.`);
  }

  const jobQueue = new JobQueue(database, logger);
  await jobQueue.startQueue();
  const photoStore = new FilePhotoStore(config.PHOTO_DIRECTORY);
  await deleteAccount({ database, jobQueue, photoStore }, account.id);
  console.log(`Deleted account ${account.id} with its diary, photos and sessions.`);
  await jobQueue.stopQueue();
  await database.$client.end();
}

runDeletion(process.argv.slice(2).join(' ')).catch(exitWithError);
