import { clampNumber } from '@katori/core/numbers/clampNumber';
import { roundNumber } from '@katori/core/numbers/roundNumber';
import type { Region } from '@katori/core/schemas/meal.schemas';
import type { Point } from './recognition.types';

const DECIMAL_COUNT = 3;
const EDGE_MARGIN = 0.01;

export const WHOLE_PHOTO_REGION: Region = { x: 0, y: 0, width: 1, height: 1 };

function roundFraction(value: number): number {
  return roundNumber(clampNumber(value, 0, 1), DECIMAL_COUNT);
}

/** Returns the part of the rectangle that lies inside the photo. */
export function createRegion(left: number, top: number, right: number, bottom: number): Region {
  const x = roundFraction(left);
  const y = roundFraction(top);
  return {
    x,
    y,
    width: roundFraction(roundFraction(right) - x),
    height: roundFraction(roundFraction(bottom) - y),
  };
}

export function createSquareRegion({ x, y }: Point, side: number): Region {
  return createRegion(x - side / 2, y - side / 2, x + side / 2, y + side / 2);
}

export function getArea({ width, height }: Region): number {
  return width * height;
}

export function getIntersectionArea(first: Region, second: Region): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

export function getIntersectionOverUnion(first: Region, second: Region): number {
  const intersectionArea = getIntersectionArea(first, second);
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

export function getBoundingRegion(regions: Region[]): Region {
  return createRegion(
    Math.min(...regions.map(({ x }) => x)),
    Math.min(...regions.map(({ y }) => y)),
    Math.max(...regions.map(({ x, width }) => x + width)),
    Math.max(...regions.map(({ y, height }) => y + height)),
  );
}

export function containsPoint({ x, y, width, height }: Region, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function isAtFrameEdge({ x, y, width, height }: Region): boolean {
  return Math.min(x, y, 1 - x - width, 1 - y - height) < EDGE_MARGIN;
}
