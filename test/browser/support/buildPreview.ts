import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    previewDirectory: string;
  }
}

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

/** Builds the preview once per run, into a directory of its own so that runs can overlap. */
export default async function buildPreview(project: TestProject) {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'katori-preview-'));
  await runViteBuild(previewDirectory);
  project.provide('previewDirectory', previewDirectory);
  return () => rm(previewDirectory, { recursive: true });
}
