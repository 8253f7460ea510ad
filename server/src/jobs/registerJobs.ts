import { purgeAccountPhotos, type DeletionDependencies } from '../accounts/deleteAccount';
import type { OneTimeCodeService } from '../accounts/OneTimeCodeService';
import type { SessionRepository } from '../accounts/SessionRepository';
import type { PhotoService } from '../photos/PhotoService';
import type { RateLimitCounters } from '../rateLimits/RateLimitCounters';

const HOURLY = '0 * * * *';
/** 03:00 in India. */
const NIGHTLY = '30 21 * * *';

interface JobDependencies extends DeletionDependencies {
  codes: OneTimeCodeService;
  sessions: SessionRepository;
  photos: PhotoService;
  rateLimitCounters: RateLimitCounters;
}

export async function registerJobs(dependencies: JobDependencies): Promise<void> {
  const { jobQueue, codes, sessions, photos, rateLimitCounters } = dependencies;

  await jobQueue.registerHandler('deliver-code', ({ codeId }) => codes.deliverCode(codeId));
  await jobQueue.registerHandler('purge-photos', ({ accountId }) =>
    purgeAccountPhotos(dependencies, accountId),
  );

  await jobQueue.registerHandler('sweep-photos', () => photos.deleteAbandonedPhotos());
  await jobQueue.scheduleJob('sweep-photos', NIGHTLY);

  await jobQueue.registerHandler('delete-expired-rows', async () => {
    await codes.deleteExpiredCodes();
    await sessions.deleteExpiredSessions();
    await rateLimitCounters.deleteExpiredCounters();
  });
  await jobQueue.scheduleJob('delete-expired-rows', HOURLY);
}
