import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { ModelName } from './testServer';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts the server in a child process, for tests that kill it and benchmarks that measure it. */
export async function startServerProcess(
  variables: Record<string, string>,
  models: ModelName[] = [],
) {
  const child = spawn(
    'sh',
    ['server/run-node.sh', 'test/support/serverProcessMain.ts', ...models],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...variables },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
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
