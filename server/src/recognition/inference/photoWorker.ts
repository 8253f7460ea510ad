import type { PhotoResult, PhotoTask } from '../recognition.types';
import { analyseBitmap } from './analyseBitmap';
import { decodePhoto, encodeJpeg } from './bitmap';
import { PhotoModel } from './PhotoModel';

export async function createTaskHandler(options: {
  encoderPath: string;
}): Promise<(task: PhotoTask) => Promise<PhotoResult>> {
  const model = await PhotoModel.loadModel(options.encoderPath);
  return async ({ photo, point }) => {
    const bitmap = await decodePhoto(photo).catch(() => undefined);
    if (!bitmap) {
      return { isCorrupt: true };
    }
    const [analysis, jpeg] = await Promise.all([
      analyseBitmap(model, bitmap, point),
      encodeJpeg(bitmap),
    ]);
    return { analysis, jpeg };
  };
}
