import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

function computeSha256(content: Uint8Array): string {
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
