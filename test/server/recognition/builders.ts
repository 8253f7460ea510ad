import type { MealData } from '@katori/core/schemas/meal.schemas';
import { createMealRow } from '../../../dev/sample/rows';
import metadata from '../../../server/src/recognition/data/model.generated.json';
import { createDetectedItem } from '../../../server/src/recognition/detectedItems';
import type { RecognizedFood } from '../../../server/src/recognition/recognition.types';
import type { RecognitionContext } from '../../../server/src/recognition/recognitionContext';

export const REGION = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

/** Embeddings with different `axis` values are unrelated; those with the same are identical. */
export function createEmbedding(axis: number) {
  return Float32Array.from({ length: 8 }, (_, index) => Number(index === axis));
}

export function createClassification(probabilities: Record<string, number>, embeddingAxis = 0) {
  return {
    logits: Float32Array.from(metadata.classNames, name => Math.log(probabilities[name] ?? 1e-7)),
    embedding: createEmbedding(embeddingAxis),
  };
}

export function createContext(fields: Partial<RecognitionContext> = {}): RecognitionContext {
  return { portionSizes: {}, userFoods: [], recentMeals: [], examples: [], ...fields };
}

export function createLunch(quantities: Record<string, number>) {
  return createMealRow('2026-03-02', 'lunch', quantities).data as MealData;
}

export function createItem(
  foodId: string,
  fields: Partial<RecognizedFood> = {},
  context = createContext(),
) {
  const classification = createClassification({});
  return createDetectedItem(
    { foodId, confidence: 0.4, alternativeFoodIds: [], region: REGION, classification, ...fields },
    context,
  );
}
