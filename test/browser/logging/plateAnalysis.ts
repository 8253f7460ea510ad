import { randomUUID } from 'node:crypto';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import type { AnalyseResponse, DetectedItem } from '@katori/core/schemas/analysis.schemas';

export function createDetectedItem(foodId: string, confidence: number, x: number): DetectedItem {
  return {
    ...createFoodAmount(getFood(foodId)),
    id: randomUUID(),
    confidence,
    edited: false,
    region: { x, y: 0.3, width: 0.3, height: 0.4 },
    alternatives: [],
  };
}

/** A fixed response, for the screen states that no particular photo is sure to produce. */
export function createPlateAnalysis(): AnalyseResponse {
  const mealId = randomUUID();
  const alternatives = [createFoodAmount(getFood('sambar'))];
  return {
    mealId,
    photoKey: mealId,
    items: [
      createDetectedItem('roti', 0.94, 0.1),
      { ...createDetectedItem('dal', 0.42, 0.6), alternatives },
    ],
    sides: [createFoodAmount(getFood('curd'))],
    unmatched: [],
  };
}
