// Plain JavaScript, because Node 20 does not apply the parent's TypeScript loader to a worker.
import { parentPort, workerData } from 'node:worker_threads';
import { dictionary } from 'cmu-pronouncing-dictionary';

const entriesByPrefix = new Map();
for (const [word, arpabet] of Object.entries(dictionary)) {
  // Leaves out alternative pronunciations, such as "tomato(1)", and words with punctuation.
  if (/^[a-z']+$/.test(word)) {
    const prefix = word.slice(0, workerData.prefixLength);
    entriesByPrefix.set(prefix, `${entriesByPrefix.get(prefix) ?? '\n'}${word} ${arpabet}\n`);
  }
}
parentPort.postMessage(entriesByPrefix);
