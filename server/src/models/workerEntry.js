// Plain JavaScript, because Node 20 does not apply the parent's TypeScript loader to a worker.
import { constants, getPriority, setPriority } from 'node:os';
import { workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();

// On Linux a priority belongs to one thread and those it starts, so inference yields to the API.
if (process.platform === 'linux') {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}

const taskHandlerPromise = import(workerData.moduleUrl).then(workerModule =>
  workerModule.createTaskHandler(workerData.options),
);
// A start-up failure is reported through the calls below, not as an unhandled rejection.
taskHandlerPromise.catch(() => undefined);

export async function waitUntilReady() {
  await taskHandlerPromise;
}

export default async function runTask(task) {
  const handleTask = await taskHandlerPromise;
  return handleTask(task);
}
