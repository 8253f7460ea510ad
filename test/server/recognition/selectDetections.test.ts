import { expect, it } from 'vitest';
import {
  selectDetectionAtPoint,
  selectDetections,
} from '../../../server/src/recognition/inference/selectDetections';

const DOSA = { score: 0.9, region: { x: 0, y: 0, width: 0.8, height: 0.8 } };
const KATORI = { score: 0.7, region: { x: 0.2, y: 0.2, width: 0.2, height: 0.2 } };

it('keeps the best of overlapping detections and a small one inside a large one', () => {
  const duplicate = { score: 0.8, region: { ...DOSA.region, x: 0.1 } };
  expect(selectDetections([KATORI, duplicate, DOSA])).toEqual([DOSA, KATORI]);
});

it('drops a detection with a low score', () => {
  expect(selectDetections([{ ...DOSA, score: 0.2 }])).toEqual([]);
});

it('takes the smallest detection around a tapped point', () => {
  expect(selectDetectionAtPoint([DOSA, KATORI], { x: 0.3, y: 0.3 }).region).toEqual(KATORI.region);
});

it('takes a square inside the photo when nothing was detected at the point', () => {
  expect(selectDetectionAtPoint([DOSA], { x: 1, y: 0.5 }).region).toEqual({
    x: 0.86,
    y: 0.36,
    width: 0.14,
    height: 0.28,
  });
});
