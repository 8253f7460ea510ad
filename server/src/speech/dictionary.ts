import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const PREFIX_LENGTH = 2;

/**
 * Returns lines of "word PHONEMES", keyed by the word's first letters. An imported module is never
 * freed, so a short-lived thread imports the CMU Pronouncing Dictionary and returns only this text.
 */
async function loadEntries(): Promise<Map<string, string>> {
  const worker = new Worker(new URL('./dictionaryWorker.js', import.meta.url), {
    workerData: { prefixLength: PREFIX_LENGTH },
    execArgv: [],
  });
  const [entries] = (await once(worker, 'message')) as [Map<string, string>];
  return entries;
}

const ENTRIES_BY_PREFIX = await loadEntries();

/** Returns the phonemes of a lower-case English `word`, such as "R AY1 S" for "rice". */
export function findArpabet(word: string): string | undefined {
  const entries = ENTRIES_BY_PREFIX.get(word.slice(0, PREFIX_LENGTH)) ?? '';
  const key = `\n${word} `;
  const keyIndex = entries.indexOf(key);
  const start = keyIndex + key.length;
  return keyIndex < 0 ? undefined : entries.slice(start, entries.indexOf('\n', start));
}

export function isDictionaryWord(word: string): boolean {
  return findArpabet(word) !== undefined;
}
