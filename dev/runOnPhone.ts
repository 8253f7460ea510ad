import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
/** react-native-config reads this file in place of app/.env, which holds the release address. */
const ENVIRONMENT_FILE = path.join(ROOT_DIRECTORY, '.cache/phone.env');

function runCommand(executable: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(executable, commandArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, ENVFILE: ENVIRONMENT_FILE },
    stdio: 'inherit',
  });
  if (error) {
    console.error(`Cannot run ${executable}: ${error.message}. See docs/phone-builds.md.`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const [platform, ...cliArguments] = process.argv.slice(2);
const apiPort = process.env.PORT || '3000';
const apiUrl = process.env.API_URL || `http://localhost:${apiPort}`;

mkdirSync(path.dirname(ENVIRONMENT_FILE), { recursive: true });
writeFileSync(ENVIRONMENT_FILE, `API_URL=${apiUrl}\n`);
console.log(`The app will use the API at ${apiUrl}. Keep "npm run dev" running.`);

runCommand(process.execPath, [CLI_PATH, `run-${platform}`, ...cliArguments]);
if (platform === 'android' && !process.env.API_URL) {
  // Forwards localhost on an emulator or a USB device to this computer.
  runCommand('adb', ['reverse', `tcp:${apiPort}`, `tcp:${apiPort}`]);
}
