import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    previewDirectory: string;
  }
}

/** Builds the preview once per run, into a directory of its own so that runs can overlap. */
export default async function buildPreview(project: TestProject) {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'katori-preview-'));
  // A child process, because Vitest's NODE_ENV of "test" selects React's development build.
  execFileSync(
    'npx',
    ['vite', 'build', 'dev/web', '--logLevel', 'error', '--outDir', previewDirectory],
    {
      stdio: 'inherit',
      cwd: path.resolve(import.meta.dirname, '../../..'),
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
  project.provide('previewDirectory', previewDirectory);
  return () => rm(previewDirectory, { recursive: true });
}
