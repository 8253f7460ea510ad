import { expect, it, onTestFinished } from 'vitest';
import { startWorkerPool } from '../../../server/src/models/workerPool';

async function startEchoPool(workerOptions = {}) {
  const moduleUrl = new URL('./echoWorker.ts', import.meta.url);
  const pool = await startWorkerPool<string, string>({ moduleUrl, workerOptions, workerCount: 1 });
  onTestFinished(() => pool.close());
  return pool;
}

it('holds a burst of 64 tasks from one account', async () => {
  const pool = await startEchoPool();
  const results = await Promise.all(Array.from({ length: 64 }, () => pool.runTask('a', 'roti')));
  expect(results).toEqual(Array(64).fill('ROTI'));
});

it('rejects a task with the error that the worker threw', async () => {
  const pool = await startEchoPool();
  await expect(pool.runTask('a', 'throw')).rejects.toThrow('task failed');
});

it('replaces a crashed worker and runs the tasks that were waiting', async () => {
  const pool = await startEchoPool();
  const [crashed, waiting] = await Promise.allSettled([
    pool.runTask('a', 'crash'),
    pool.runTask('b', 'dal'),
  ]);
  expect(crashed.status).toBe('rejected');
  expect(waiting).toEqual({ status: 'fulfilled', value: 'DAL' });
});

it('fails to start with the reason that the worker gave', async () => {
  await expect(startEchoPool({ startupError: 'model is corrupt' })).rejects.toThrow(
    'model is corrupt',
  );
});
