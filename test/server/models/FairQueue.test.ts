import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FairQueue } from '../../../server/src/models/FairQueue';

function createBlockedQueue(maxQueueSize: number, waitingAccountIds: string[]) {
  const queue = new FairQueue({ concurrency: 1, maxQueueSize });
  for (const accountId of ['running', ...waitingAccountIds]) {
    void queue.runTask(accountId, () => new Promise(() => undefined));
  }
  return queue;
}

it('serves waiting accounts round-robin', async () => {
  const queue = new FairQueue({ concurrency: 1, maxQueueSize: 20 });
  const order: string[] = [];
  await Promise.all([...'aaaabbc'].map(id => queue.runTask(id, async () => order.push(id))));
  expect(order.join('')).toBe('aabcaba');
});

it('answers 503 with a retry time when it is full', async () => {
  const queue = createBlockedQueue(4, ['a', 'b', 'c', 'd']);
  await expect(queue.runTask('e', async () => 1)).rejects.toMatchObject({
    statusCode: 503,
    retryAfterSeconds: 5,
  });
});

it('refuses an account that already holds half of the queue', async () => {
  const queue = createBlockedQueue(4, ['a', 'a']);
  await expect(queue.runTask('a', async () => 1)).rejects.toMatchObject({ statusCode: 503 });
});

it('runs every task within the concurrency limit, whichever tasks fail', async () => {
  const tasks = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean()), { maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(tasks, fc.integer({ min: 1, max: 4 }), async (entries, concurrency) => {
      const queue = new FairQueue({ concurrency, maxQueueSize: 100 });
      const runningCounts: number[] = [];
      let runningCount = 0;
      await Promise.allSettled(
        entries.map(([accountId, isFailing]) =>
          queue.runTask(accountId, async () => {
            runningCount += 1;
            runningCounts.push(runningCount);
            await Promise.resolve();
            runningCount -= 1;
            if (isFailing) {
              throw new Error('task failed');
            }
          }),
        ),
      );
      expect(runningCounts.filter(count => count <= concurrency)).toHaveLength(entries.length);
    }),
  );
});
