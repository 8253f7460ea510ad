import { Piscina } from 'piscina';
import { FairQueue } from './FairQueue';

/** Holds a burst of 64 tasks from one account and leaves as much room for the others. */
const DEFAULT_MAX_QUEUE_SIZE = 128;

interface WorkerPoolOptions {
  /**
   * A module that exports `createTaskHandler(workerOptions)`. Each worker calls it once, and then
   * calls the function that it resolves to with every task.
   */
  moduleUrl: URL;
  workerOptions: unknown;
  workerCount: number;
  maxQueueSize?: number;
}

export interface WorkerPool<Task, Result> {
  /** Rejects with a 503 `HttpError` when the queue is full, or with the worker's error. */
  runTask(accountId: string, task: Task): Promise<Result>;
  getQueueSize(): number;
  /** Waits for the running tasks, then stops the workers. */
  close(): Promise<void>;
}

/** Resolves once the workers have loaded their model. A worker that crashes is replaced. */
export async function startWorkerPool<Task, Result>({
  moduleUrl,
  workerOptions,
  workerCount,
  maxQueueSize = DEFAULT_MAX_QUEUE_SIZE,
}: WorkerPoolOptions): Promise<WorkerPool<Task, Result>> {
  // ONNX Runtime reads the process environment, which only the main thread can change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const piscina = new Piscina({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    workerData: { moduleUrl: moduleUrl.href, options: workerOptions },
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  // Piscina emits the error of a worker that crashes while idle; unhandled, it ends the process.
  piscina.on('error', (error: Error) => process.emitWarning(error));
  try {
    await Promise.all(
      Array.from({ length: workerCount }, () => piscina.run(null, { name: 'waitUntilReady' })),
    );
  } catch (error) {
    await piscina.close();
    throw error;
  }
  const queue = new FairQueue({ concurrency: workerCount, maxQueueSize });
  return {
    runTask: (accountId, task) => queue.runTask(accountId, () => piscina.run(task)),
    getQueueSize: () => queue.size,
    close: () => piscina.close(),
  };
}
