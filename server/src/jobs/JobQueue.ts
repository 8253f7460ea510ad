import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/database';
import { runWithSchemaLock } from '../database/migrateDatabase';

/** Payloads hold ids only, because finished jobs stay in pg-boss's tables for a day. */
interface JobPayloads {
  'deliver-code': { codeId: string };
  'purge-photos': { accountId: string };
  'delete-expired-rows': object;
  'sweep-photos': object;
}

type JobName = keyof JobPayloads;

/** `retryDelay` is in seconds. */
const QUEUES: (PgBoss.Queue & { name: JobName })[] = [
  { name: 'deliver-code', retryLimit: 120, retryDelay: 5, expireInSeconds: 60 },
  { name: 'purge-photos', retryLimit: 14, retryDelay: 60, retryBackoff: true },
  { name: 'delete-expired-rows' },
  { name: 'sweep-photos' },
];

const STOP_TIMEOUT_MS = 10_000;

/** Background jobs in PostgreSQL. Each job runs on one replica and is retried when it throws. */
export class JobQueue {
  private readonly boss: PgBoss;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => database.$client.query(text, values) },
      deleteAfterHours: 12,
    });
    this.boss.on('error', error => logger.warn({ err: error }, 'Job queue error'));
  }

  /** Creates pg-boss's tables and queues on first use. Doing that concurrently can deadlock. */
  startQueue(): Promise<void> {
    return runWithSchemaLock(this.database, async () => {
      await this.boss.start();
      for (const queue of QUEUES) {
        await this.boss.createQueue(queue.name, queue);
      }
    });
  }

  /** Waits for running jobs to finish. */
  stopQueue(): Promise<void> {
    return this.boss.stop({ timeout: STOP_TIMEOUT_MS });
  }

  async enqueueJob<Name extends JobName>(
    name: Name,
    payload: JobPayloads[Name],
    delaySeconds = 0,
  ): Promise<void> {
    await this.boss.send(name, payload, { startAfter: delaySeconds });
  }

  /** `cronExpression` is in UTC. */
  scheduleJob(name: JobName, cronExpression: string): Promise<void> {
    return this.boss.schedule(name, cronExpression);
  }

  async registerHandler<Name extends JobName>(
    name: Name,
    handleJob: (payload: JobPayloads[Name]) => Promise<void>,
  ): Promise<void> {
    await this.boss.work<JobPayloads[Name]>(name, async jobs => {
      try {
        await Promise.all(jobs.map(job => handleJob(job.data)));
      } catch (error) {
        this.logger.error({ err: error, job: name }, 'Job failed');
        throw error;
      }
    });
  }
}
