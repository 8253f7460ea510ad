import { hash } from 'node:crypto';
import { lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { rateLimitCounters } from './rateLimits.tables';

/** The number of requests in the time window that ends at `resetsAt`. */
export interface WindowCount {
  count: number;
  resetsAt: Date;
}

interface Counter extends WindowCount {
  keyHash: string;
  /** The part of `count` that has not been written to the database. */
  bufferedCount: number;
}

function createCounter(key: string, windowMs: number): Counter {
  const resetsAt = new Date(Date.now() + windowMs);
  return { keyHash: hash('sha256', key), count: 0, bufferedCount: 0, resetsAt };
}

/** Fixed-window request counters that replicas share through PostgreSQL. */
export class RateLimitCounters {
  private readonly bufferedCounters = new Map<string, Counter>();

  constructor(private readonly database: Database) {}

  /** Adds `increment` with one query. The result is exact across replicas. */
  async addExact(key: string, windowMs: number, increment: number): Promise<WindowCount> {
    const counter = { ...createCounter(key, windowMs), bufferedCount: increment };
    await this.writeCounters([counter]);
    return counter;
  }

  /** Adds 1 in memory. The result includes other replicas' requests up to the last flush. */
  addBuffered(key: string, windowMs: number): WindowCount {
    let counter = this.bufferedCounters.get(key);
    if (counter === undefined || counter.resetsAt.getTime() <= Date.now()) {
      counter = createCounter(key, windowMs);
      this.bufferedCounters.set(key, counter);
    }
    counter.count += 1;
    counter.bufferedCount += 1;
    return counter;
  }

  /** Writes all buffered counts with one query. */
  async flushCounters(): Promise<void> {
    for (const [key, counter] of this.bufferedCounters) {
      if (counter.resetsAt.getTime() <= Date.now()) {
        this.bufferedCounters.delete(key);
      }
    }
    const counters = [...this.bufferedCounters.values()].filter(
      counter => counter.bufferedCount > 0,
    );
    if (counters.length > 0) {
      await this.writeCounters(counters);
    }
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(rateLimitCounters).where(lt(rateLimitCounters.resetsAt, new Date()));
  }

  /** Adds each counter's `bufferedCount` to its row, then copies the row's totals to the counter. */
  private async writeCounters(counters: Counter[]): Promise<void> {
    // The fixed order prevents deadlocks between replicas.
    const increments = sql`
      select * from unnest(
        ${sql.param(counters.map(counter => counter.keyHash))}::text[],
        ${sql.param(counters.map(counter => counter.bufferedCount))}::integer[],
        ${sql.param(counters.map(counter => counter.resetsAt.toISOString()))}::timestamptz[]
      ) order by 1`;
    for (const counter of counters) {
      counter.bufferedCount = 0;
    }

    const { keyHash, count, resetsAt } = rateLimitCounters;
    const isCurrent = sql`${resetsAt} > ${new Date()}`;
    const rows = await this.database
      .insert(rateLimitCounters)
      .select(increments)
      .onConflictDoUpdate({
        target: keyHash,
        set: {
          count: sql`excluded.count + case when ${isCurrent} then ${count} else 0 end`,
          resetsAt: sql`case when ${isCurrent} then ${resetsAt} else excluded.resets_at end`,
        },
      })
      .returning();

    const countersByHash = new Map(counters.map(counter => [counter.keyHash, counter]));
    for (const row of rows) {
      const counter = countersByHash.get(row.keyHash);
      if (counter) {
        counter.count = row.count + counter.bufferedCount;
        counter.resetsAt = row.resetsAt;
      }
    }
  }
}
