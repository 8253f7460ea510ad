import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { preview, type PreviewServer } from 'vite';
import { createApiProxy } from '../../../dev/apiProxy';

/** Builds the preview into a new temporary directory and returns its path. */
export async function buildPreview(): Promise<string> {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'katori-preview-'));
  await promisify(execFile)('npx', ['vite', 'build', 'dev/web', '--outDir', previewDirectory], {
    cwd: path.resolve(import.meta.dirname, '../../..'),
    // Vitest's NODE_ENV of "test" would select React's development build.
    env: { ...process.env, NODE_ENV: 'production' },
  });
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
