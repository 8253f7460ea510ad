import metadata from '../data/model.generated.json';
import type {
  Classification,
  Detection,
  PhotoAnalysis,
  Point,
  Serving,
} from '../recognition.types';
import { createSquareRegion, getArea, WHOLE_PHOTO_REGION } from '../regions';
import { cropBitmap, type Bitmap } from './bitmap';
import type { PhotoModel } from './PhotoModel';
import { selectDetectionAtPoint, selectDetections } from './selectDetections';
import { averageVectors, normalizeVector } from './vectors';

/** Bounds the time of a scan: every serving is one more pass through the encoder. */
const MAX_SERVING_COUNT = 10;
const CENTRE_REGION = createSquareRegion({ x: 0.5, y: 0.5 }, 0.75);

const { views } = metadata;

async function classifyWholePhoto(model: PhotoModel, bitmap: Bitmap): Promise<Classification> {
  const [whole, centre] = await Promise.all([
    cropBitmap(bitmap, WHOLE_PHOTO_REGION, views.wholePhotoSize).then(view =>
      model.classifyView(view),
    ),
    cropBitmap(bitmap, CENTRE_REGION, views.largeCropSize, true).then(view =>
      model.classifyView(view),
    ),
  ]);
  return {
    logits: averageVectors(whole.logits, centre.logits),
    embedding: normalizeVector(averageVectors(whole.embedding, centre.embedding)),
  };
}

async function detectServings(model: PhotoModel, bitmap: Bitmap): Promise<Detection[]> {
  const view = await cropBitmap(bitmap, WHOLE_PHOTO_REGION, views.detectorSize);
  return selectDetections(await model.detectServings(view));
}

async function classifyServing(
  model: PhotoModel,
  bitmap: Bitmap,
  detection: Detection,
): Promise<Serving> {
  const { region } = detection;
  const size =
    getArea(region) >= views.minLargeCropArea ? views.largeCropSize : views.smallCropSize;
  return { ...detection, ...(await model.classifyView(await cropBitmap(bitmap, region, size))) };
}

export async function analyseBitmap(
  model: PhotoModel,
  bitmap: Bitmap,
  point?: Point,
): Promise<PhotoAnalysis> {
  const [wholePhoto, detections] = await Promise.all([
    classifyWholePhoto(model, bitmap),
    detectServings(model, bitmap),
  ]);
  const selected = point
    ? [selectDetectionAtPoint(detections, point)]
    : detections.slice(0, MAX_SERVING_COUNT);
  const servings = await Promise.all(
    selected.map(detection => classifyServing(model, bitmap, detection)),
  );
  return { wholePhoto, servings };
}
