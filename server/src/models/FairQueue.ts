import { HttpError } from '../http/HttpError';

const RETRY_AFTER_SECONDS = 5;

export interface FairQueueOptions {
  concurrency: number;
  /** The most tasks that may wait, over all accounts. One account may use half of it. */
  maxQueueSize: number;
}

/** Runs at most `concurrency` tasks at once and serves waiting accounts round-robin. */
export class FairQueue {
  /** Iteration order is the round-robin order. */
  private readonly waitersByAccount = new Map<string, (() => void)[]>();
  private runningCount = 0;
  private waitingCount = 0;

  constructor(private readonly options: FairQueueOptions) {}

  get size(): number {
    return this.waitingCount;
  }

  /** Rejects with a 503 `HttpError` when the queue, or the account's share of it, is full. */
  async runTask<Result>(accountId: string, task: () => Promise<Result>): Promise<Result> {
    await this.acquireSlot(accountId);
    try {
      return await task();
    } finally {
      this.releaseSlot();
    }
  }

  private async acquireSlot(accountId: string): Promise<void> {
    const { concurrency, maxQueueSize } = this.options;
    if (this.runningCount < concurrency) {
      this.runningCount += 1;
      return;
    }
    const waiters = this.waitersByAccount.get(accountId) ?? [];
    if (this.waitingCount >= maxQueueSize || waiters.length >= maxQueueSize / 2) {
      const message = 'Katori is busy right now. Try again in a few seconds.';
      throw new HttpError(503, 'queue_full', message, RETRY_AFTER_SECONDS);
    }
    this.waitersByAccount.set(accountId, waiters);
    this.waitingCount += 1;
    await new Promise<void>(resolve => waiters.push(resolve));
  }

  private releaseSlot(): void {
    const [nextEntry] = this.waitersByAccount;
    if (!nextEntry) {
      this.runningCount -= 1;
      return;
    }
    const [accountId, [resumeWaiter, ...otherWaiters]] = nextEntry;
    this.waitersByAccount.delete(accountId);
    if (otherWaiters.length > 0) {
      this.waitersByAccount.set(accountId, otherWaiters);
    }
    this.waitingCount -= 1;
    resumeWaiter?.();
  }
}
