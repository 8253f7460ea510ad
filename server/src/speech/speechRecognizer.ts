import { startWorkerPool } from '../models/workerPool';
import type { SpeechRecognizer } from './speech.types';

interface SpeechRecognizerOptions {
  /** The directory with Moonshine's encoder, decoder and tokenizer. */
  modelDirectory: string;
  workerCount: number;
}

export function startSpeechRecognizer({
  modelDirectory,
  workerCount,
}: SpeechRecognizerOptions): Promise<SpeechRecognizer> {
  return startWorkerPool({
    moduleUrl: new URL('./speechWorker.ts', import.meta.url),
    workerOptions: { modelDirectory },
    workerCount,
  });
}
