import sharp from 'sharp';
import { resolveDevelopmentPhotoModel } from '../../../dev/models/resolveDevelopmentModels';
import { analyseBitmap } from '../../../server/src/recognition/inference/analyseBitmap';
import { decodePhoto } from '../../../server/src/recognition/inference/bitmap';
import { PhotoModel } from '../../../server/src/recognition/inference/PhotoModel';
import type { TestUser } from '../../../test/support/apiClient';
import { scanPhoto } from '../../../test/support/photoMeals';
import { summarizeDurations, type DurationSummary } from '../../bench/statistics';
import type { Figures } from './accuracyFigures';
import type { LabelledPhoto } from './photoManifest';

/** The size and quality of the app's uploads. */
const UPLOAD = { side: 1280, quality: 80 };

async function measureDuration(operation: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

function formatDurations({ medianMs, p95Ms }: DurationSummary): string {
  return `median ${medianMs} ms, p95 ${p95Ms} ms`;
}

/** Times each photo through HTTP, and then through decoding and inference alone in this process. */
export async function getSpeedFigures(user: TestUser, photos: LabelledPhoto[]): Promise<Figures> {
  const model = await PhotoModel.loadModel(await resolveDevelopmentPhotoModel());
  const httpDurationsMs: number[] = [];
  const bareDurationsMs: number[] = [];
  for (const { path } of photos) {
    const upload = await sharp(path)
      .resize(UPLOAD.side, UPLOAD.side, { fit: 'inside' })
      .jpeg({ quality: UPLOAD.quality })
      .toBuffer();
    httpDurationsMs.push(await measureDuration(() => scanPhoto(user, upload)));
    bareDurationsMs.push(
      await measureDuration(async () => analyseBitmap(model, await decodePhoto(upload))),
    );
  }
  const http = summarizeDurations(httpDurationsMs);
  const bare = summarizeDurations(bareDurationsMs);
  return {
    'POST /meals/analyse': formatDurations(http),
    'Decoding and inference alone': formatDurations(bare),
    'Ratio at p95': (http.p95Ms / bare.p95Ms).toFixed(2),
  };
}
