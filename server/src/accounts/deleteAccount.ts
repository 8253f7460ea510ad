import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { JobQueue } from '../jobs/JobQueue';
import type { PhotoStore } from '../photos/photoStore.types';
import { accounts, oneTimeCodes } from './accounts.tables';

/** Longer than any request, so that the job also removes a photo whose upload was in progress. */
const PHOTO_JOB_DELAY_SECONDS = 300;

export interface DeletionDependencies {
  database: Database;
  jobQueue: JobQueue;
  photoStore: PhotoStore;
}

/** Deletes the photo files of `accountId`, unless the account still exists. */
export async function purgeAccountPhotos(
  { database, photoStore }: DeletionDependencies,
  accountId: string,
): Promise<void> {
  if ((await database.$count(accounts, eq(accounts.id, accountId))) === 0) {
    await photoStore.deleteAccountPhotos(accountId);
  }
}

/** Deletes an account with its photos. Its rows in every other table cascade. */
export async function deleteAccount(
  dependencies: DeletionDependencies,
  accountId: string,
): Promise<void> {
  const { database, jobQueue } = dependencies;
  // Enqueued first, so that the files are deleted even if this process stops halfway.
  await jobQueue.enqueueJob('purge-photos', { accountId }, PHOTO_JOB_DELAY_SECONDS);

  const deletedRows = await database.delete(accounts).where(eq(accounts.id, accountId)).returning();
  const addresses = deletedRows
    .flatMap(row => [row.email, row.phone])
    .filter(text => text !== null);
  await database.delete(oneTimeCodes).where(inArray(oneTimeCodes.address, addresses));
  // The account is gone, so a file system error must not fail the request. The job logs and retries.
  await purgeAccountPhotos(dependencies, accountId).catch(() => undefined);
}
