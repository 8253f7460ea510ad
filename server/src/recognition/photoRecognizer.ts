import { startWorkerPool } from '../models/workerPool';
import type { PhotoRecognizer } from './recognition.types';

export function startPhotoRecognizer(
  encoderPath: string,
  workerCount: number,
): Promise<PhotoRecognizer> {
  return startWorkerPool({
    moduleUrl: new URL('./inference/photoWorker.ts', import.meta.url),
    workerOptions: { encoderPath },
    workerCount,
  });
}
