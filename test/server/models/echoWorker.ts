import { setTimeout } from 'node:timers/promises';

export function createTaskHandler({ startupError }: { startupError?: string }) {
  if (startupError) {
    throw new Error(startupError);
  }
  return async (task: string) => {
    if (task === 'crash') {
      process.exit(1);
    }
    if (task === 'throw') {
      throw new Error('task failed');
    }
    await setTimeout(1);
    return task.toUpperCase();
  };
}
