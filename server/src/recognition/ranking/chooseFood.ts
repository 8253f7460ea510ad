import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import type { Candidate, RecognizedFood } from '../recognition.types';
import { getFamilyId, VARIANT_BY_CLASS } from './dishClasses';

const ALTERNATIVE_COUNT = 4;
/** Under this probability a dish gives way to its family, if the family is clear. */
const MIN_DISH_PROBABILITY = CONFIDENCE_THRESHOLD / 2;
const MIN_FAMILY_PROBABILITY = 0.6;

export type Choice = Pick<RecognizedFood, 'foodId' | 'confidence' | 'alternativeFoodIds'>;

/** Sums the probabilities of the candidates that are in the same group as `member`. */
export function getGroupProbability(
  candidates: Candidate[],
  member: Candidate,
  getGroup: (foodId: string) => string,
): number {
  const group = getGroup(member.foodId);
  return candidates
    .filter(({ foodId }) => getGroup(foodId) === group)
    .reduce((sum, { probability }) => sum + probability, 0);
}

function getVariantIds(foodId: string): string[] {
  const pair = Object.entries(VARIANT_BY_CLASS).find(foodIds => foodIds.includes(foodId)) ?? [];
  return pair.flatMap(pairedId => (pairedId === undefined || pairedId === foodId ? [] : pairedId));
}

/** Chooses the food to show from `candidates`, which are sorted and not empty. */
export function chooseFood(candidates: Candidate[]): Choice {
  const [best] = candidates;
  if (!best) {
    throw new Error('candidates is empty');
  }
  const isOnlyFamilyClear =
    best.probability < MIN_DISH_PROBABILITY &&
    getGroupProbability(candidates, best, getFamilyId) >= MIN_FAMILY_PROBABILITY;
  const foodId = isOnlyFamilyClear ? getFamilyId(best.foodId) : best.foodId;
  const variantIds = best.probability >= CONFIDENCE_THRESHOLD ? getVariantIds(foodId) : [];
  const alternativeIds = new Set([...variantIds, ...candidates.map(candidate => candidate.foodId)]);
  alternativeIds.delete(foodId);
  return {
    foodId,
    confidence: best.probability,
    alternativeFoodIds: [...alternativeIds].slice(0, ALTERNATIVE_COUNT),
  };
}
