import { sumNutrients } from '@katori/core/nutrition/totals';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { formatShare } from '../formatShare';
import { getFamilyLabel, isLabelMatch } from './matchLabels';
import type { LabelledPhoto } from './photoManifest';

export type ScannedPhoto = LabelledPhoto & { items: DetectedItem[] };
export type Figures = Record<string, string>;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function formatMatches(photos: ScannedPhoto[], isMatch: (photo: ScannedPhoto) => boolean): string {
  return formatShare(photos.filter(isMatch).length, photos.length);
}

function isFirstItemRight({ items: [item], labels: [label] }: ScannedPhoto): boolean {
  return isLabelMatch(item?.foodId, label);
}

function isLabelInTopFive({ items: [item], labels: [label] }: ScannedPhoto): boolean {
  return [item, ...(item?.alternatives ?? [])].some(food => isLabelMatch(food?.foodId, label));
}

function getFirstConfidence({ items: [item] }: ScannedPhoto): number {
  return item?.confidence ?? 0;
}

function formatCalibration(photos: ScannedPhoto[]): string {
  const meanConfidence = getMean(photos.map(getFirstConfidence));
  return `${formatMatches(photos, isFirstItemRight)}, mean confidence ${meanConfidence.toFixed(2)}`;
}

export function getDishFigures(photos: ScannedPhoto[]): Figures {
  const unflagged = photos.filter(photo => getFirstConfidence(photo) >= CONFIDENCE_THRESHOLD);
  return {
    'Top-1': formatMatches(photos, isFirstItemRight),
    'Top-5': formatMatches(photos, isLabelInTopFive),
    'Unflagged first items': formatShare(unflagged.length, photos.length),
    'Right when unflagged': formatCalibration(unflagged),
    'Right when flagged': formatCalibration(photos.filter(photo => !unflagged.includes(photo))),
    'Items per photo': getMean(photos.map(photo => photo.items.length)).toFixed(2),
  };
}

export function getMealFigures(photos: ScannedPhoto[]): Figures {
  const outcomes = photos.flatMap(({ items, labels }) => {
    const families = new Set(items.flatMap(item => item.foodId ?? []).map(getFamilyLabel));
    return [...families].map(family => labels.includes(family));
  });
  const rightCount = outcomes.filter(Boolean).length;
  return {
    Accepted: formatMatches(photos, photo => photo.items.length > 0),
    'Family recall': formatShare(rightCount, photos.flatMap(photo => photo.labels).length),
    'Family precision': formatShare(rightCount, outcomes.length),
  };
}

export function getNonFoodFigures(photos: ScannedPhoto[]): Figures {
  return { Rejected: formatMatches(photos, photo => photo.items.length === 0) };
}

export function getEnergyFigures(photos: ScannedPhoto[]): Figures {
  const meanKcal = getMean(photos.map(photo => photo.kcal ?? NaN));
  const formatError = (estimateKcal: (photo: ScannedPhoto) => number): string => {
    const errors = photos.map(photo => Math.abs(estimateKcal(photo) - (photo.kcal ?? NaN)));
    return `${Math.round(getMean(errors))} kcal`;
  };
  return {
    'Mean plate': `${Math.round(meanKcal)} kcal (${photos.length} plates)`,
    'Mean error': formatError(photo => sumNutrients(photo.items).kcal),
    'Mean error of guessing the mean': formatError(() => meanKcal),
  };
}
