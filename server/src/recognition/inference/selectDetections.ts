import type { Detection, Point } from '../recognition.types';
import { containsPoint, createSquareRegion, getArea, getIntersectionOverUnion } from '../regions';

const MIN_SCORE = 0.5;
const MAX_OVERLAP = 0.3;
/** About the width of a katori in a photo of a thali. */
const DEFAULT_SERVING_SIDE = 0.28;

/** Non-maximum suppression: keeps the best of each group of overlapping detections. */
export function selectDetections(detections: Detection[]): Detection[] {
  const selected: Detection[] = [];
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    const isDuplicate = selected.some(
      ({ region }) => getIntersectionOverUnion(region, detection.region) > MAX_OVERLAP,
    );
    if (detection.score >= MIN_SCORE && !isDuplicate) {
      selected.push(detection);
    }
  }
  return selected;
}

function isCentredOn({ region: { x, y, width, height } }: Detection, point: Point): boolean {
  const middle = { x: x + width / 4, y: y + height / 4, width: width / 2, height: height / 2 };
  return containsPoint(middle, point);
}

/** Returns the smallest detection that is centred on `point`, or else a square around it. */
export function selectDetectionAtPoint(detections: Detection[], point: Point): Detection {
  const [smallest] = detections
    .filter(detection => isCentredOn(detection, point))
    .sort((first, second) => getArea(first.region) - getArea(second.region));
  return { region: smallest?.region ?? createSquareRegion(point, DEFAULT_SERVING_SIDE), score: 1 };
}
