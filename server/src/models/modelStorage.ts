import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function verifySha256(content: Uint8Array, expectedSha256: string, source: string): void {
  const actualSha256 = computeSha256(content);
  if (actualSha256 !== expectedSha256) {
    throw new Error(`${source} has SHA-256 ${actualSha256}; expected ${expectedSha256}.`);
  }
}

export async function hasVerifiedFile(path: string, expectedSha256: string): Promise<boolean> {
  return existsSync(path) && computeSha256(await readFile(path)) === expectedSha256;
}

/** Writes atomically, so processes that share a model directory never read a partial file. */
export async function writeModelFile(path: string, content: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
