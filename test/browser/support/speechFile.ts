import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Synthesises `text` into a WAV file, which is deleted after the calling test file. */
export function createSpeechFile(text: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'katori-speech-'));
  const filePath = path.join(directory, 'speech.wav');
  execFileSync('flite', ['-voice', 'slt', '-t', text, '-o', filePath]);
  afterAll(() => rmSync(directory, { recursive: true }));
  return filePath;
}
