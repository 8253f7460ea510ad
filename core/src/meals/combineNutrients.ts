import type { Nutrients } from '../schemas/meal.schemas';

interface NutrientSum {
  /** `null` when every part's value is unknown. */
  value: number | null;
  /** False when some part's value is unknown, which makes `value` a lower bound. */
  isComplete: boolean;
}

export function sumNutrient(parts: readonly Nutrients[], nutrient: keyof Nutrients): NutrientSum {
  const values = parts.map(part => part[nutrient]).filter(value => value !== null);
  const isComplete = values.length === parts.length;
  const total = values.reduce((sum, value) => sum + value, 0);
  return { value: isComplete || values.length > 0 ? total : null, isComplete };
}

/** Adds up `parts`. A nutrient that is unknown in any part is unknown in the result. */
export function combineNutrients(parts: readonly Nutrients[]): Nutrients {
  const getTotal = (nutrient: keyof Nutrients): number | null => {
    const { value, isComplete } = sumNutrient(parts, nutrient);
    return isComplete ? value : null;
  };
  return {
    kcal: getTotal('kcal') ?? 0,
    proteinG: getTotal('proteinG'),
    carbsG: getTotal('carbsG'),
    fatG: getTotal('fatG'),
    fiberG: getTotal('fiberG'),
    sugarG: getTotal('sugarG'),
    sodiumMg: getTotal('sodiumMg'),
  };
}
