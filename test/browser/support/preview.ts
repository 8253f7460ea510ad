import { spawnSync } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { preview, type PreviewServer } from 'vite';
import { createApiProxy } from '../../../dev/apiProxy';

const MAX_ATTEMPT_COUNT = 40;
const RETRY_DELAY_MS = 2000;

/** Vite allows one build of a project at a time, so this waits while another is running. */
async function runViteBuild(outputDirectory: string, attemptCount = 1): Promise<void> {
  const { status, stderr } = spawnSync(
    'npx',
    ['vite', 'build', 'dev/web', '--outDir', outputDirectory],
    {
      cwd: path.resolve(import.meta.dirname, '../../..'),
      // Vitest's NODE_ENV of "test" would select React's development build.
      env: { ...process.env, NODE_ENV: 'production' },
      encoding: 'utf8',
    },
  );
  if (status === 0) {
    return;
  }
  if (!stderr.includes('another Vite build process') || attemptCount === MAX_ATTEMPT_COUNT) {
    throw new Error(`The preview build failed:\n${stderr}`);
  }
  await sleep(RETRY_DELAY_MS);
  await runViteBuild(outputDirectory, attemptCount + 1);
}

/** Builds the preview into a new temporary directory and returns its path. */
export async function buildPreview(): Promise<string> {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'katori-preview-'));
  await runViteBuild(previewDirectory);
  return previewDirectory;
}

export function servePreview(previewDirectory: string, apiUrl: string): Promise<PreviewServer> {
  return preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: previewDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl) },
  });
}
