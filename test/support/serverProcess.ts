import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { ModelName } from './testServer';

/** Starts the server in a child process, for tests that kill it and benchmarks that measure it. */
export async function startServerProcess(
  variables: Record<string, string>,
  models: ModelName[] = [],
) {
  const child = fork(new URL('./serverProcessMain.ts', import.meta.url), models, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  async function receiveMessage() {
    const failure = exited.then(() => Promise.reject(new Error('The server process exited.')));
    const [message] = await Promise.race([once(child, 'message'), failure]);
    return message;
  }

  return {
    url: String(await receiveMessage()),
    async getResidentBytes() {
      child.send('getResidentBytes');
      return Number(await receiveMessage());
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
