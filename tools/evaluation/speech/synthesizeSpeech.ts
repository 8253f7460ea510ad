import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = '.cache/synthetic-speech';

/** Each voice is a command that reads text from standard input and takes the output path last. */
export const VOICES = {
  'espeak-ng en-us': ['espeak-ng', '-v', 'en-us', '-s', '150', '-w'],
  'espeak-ng en-gb': ['espeak-ng', '-v', 'en-gb+f3', '-s', '150', '-w'],
  'flite slt': ['flite', '-voice', 'slt', '-o'],
  'flite rms': ['flite', '-voice', 'rms', '-o'],
  'flite awb': ['flite', '-voice', 'awb', '-o'],
  'festival kal': ['text2wave', '-eval', '(voice_kal_diphone)', '-o'],
  'festival slt': ['text2wave', '-eval', '(voice_cmu_us_slt_arctic_hts)', '-o'],
} as const;

export type Voice = keyof typeof VOICES;

/** Returns `text` spoken by `voice`, as a WAV file. */
export function synthesizeSpeech(text: string, voice: Voice): Buffer {
  const [command, ...commandArguments] = VOICES[voice];
  const hash = createHash('sha256').update(`${voice}\n${text}`).digest('hex');
  const outputPath = path.join(CACHE_DIRECTORY, `${hash}.wav`);
  if (!existsSync(outputPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    execFileSync(command, [...commandArguments, outputPath], { input: `${text}.` });
  }
  return readFileSync(outputPath);
}
