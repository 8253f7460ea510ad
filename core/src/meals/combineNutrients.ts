import type { Nutrients } from '../schemas/meal.schemas';

/** Adds up `parts`. A nutrient that is unknown in any part is unknown in the result. */
export function combineNutrients(parts: Nutrients[]): Nutrients {
  const sumNutrient = (name: keyof Nutrients): number | null =>
    parts.reduce<number | null>((total, part) => {
      const value = part[name];
      return total === null || value === null ? null : total + value;
    }, 0);
  return {
    kcal: parts.reduce((total, part) => total + part.kcal, 0),
    proteinG: sumNutrient('proteinG'),
    carbsG: sumNutrient('carbsG'),
    fatG: sumNutrient('fatG'),
    fiberG: sumNutrient('fiberG'),
    sugarG: sumNutrient('sugarG'),
    sodiumMg: sumNutrient('sodiumMg'),
  };
}
